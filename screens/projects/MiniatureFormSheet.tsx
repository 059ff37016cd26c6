import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import FormChoicePills from '../../components/FormChoicePills';
import FormStepperField from '../../components/FormStepperField';
import FormTextField from '../../components/FormTextField';
import Notice from '../../components/Notice';
import {
  MAX_MODEL_COUNT,
  MINIATURE_KINDS,
  type MiniatureFields,
  miniatureFieldsSchema,
} from '../../domain/miniature';
import FormSheet from '../FormSheet';
import ProjectField from './ProjectField';

interface Props {
  title: string;
  submitLabel: string;
  /** `status` and `nextAction` have no field here, and are submitted unchanged. */
  initialFields: MiniatureFields;
  /** Explains that added models reopen the ticked steps. */
  hasTickedSteps?: boolean;
  onSubmit: (fields: MiniatureFields) => void;
  onClose: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export default function MiniatureFormSheet({
  initialFields,
  hasTickedSteps = false,
  children,
  ...sheetProps
}: Props) {
  const form = useForm({
    resolver: zodResolver(miniatureFieldsSchema),
    defaultValues: { ...initialFields, modelCount: String(initialFields.modelCount) },
  });
  const { control } = form;
  const modelCount = Number(useWatch({ control, name: 'modelCount' }));
  return (
    <FormSheet form={form} {...sheetProps}>
      {children}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={initialFields.name === ''}
      />
      <FormChoicePills control={control} name="kind" label="Kind" options={MINIATURE_KINDS} />
      <FormStepperField
        control={control}
        name="modelCount"
        label="Model count"
        min={1}
        max={MAX_MODEL_COUNT}
      />
      {hasTickedSteps && modelCount > initialFields.modelCount && (
        <Notice
          tone="info"
          message={`Ticked steps will reopen at ${initialFields.modelCount} of ${modelCount} models, and keep their recipes as painted.`}
        />
      )}
      <Controller
        control={control}
        name="projectId"
        render={({ field }) => <ProjectField projectId={field.value} onChange={field.onChange} />}
      />
    </FormSheet>
  );
}
