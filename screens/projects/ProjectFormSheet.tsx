import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import FormChoicePills from '../../components/FormChoicePills';
import FormTextField from '../../components/FormTextField';
import { PROJECT_STATUSES, type ProjectFields, projectFieldsSchema } from '../../domain/project';
import FormSheet from '../FormSheet';

interface Props {
  /** Omit to create a project. */
  project?: ProjectFields;
  onSubmit: (fields: ProjectFields) => void;
  onClose: () => void;
}

export default function ProjectFormSheet({ project, onSubmit, onClose }: Props) {
  const form = useForm({
    resolver: zodResolver(projectFieldsSchema),
    defaultValues: {
      name: project?.name ?? '',
      status: project?.status ?? 'planning',
      nextAction: project?.nextAction ?? '',
      notes: project?.notes ?? '',
    },
  });
  const { control } = form;
  return (
    <FormSheet
      title={project ? 'Edit project' : 'New project'}
      submitLabel={project ? 'Save' : 'Create project'}
      form={form}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label="Name" autoFocus={!project} />
      <FormChoicePills control={control} name="status" label="Status" options={PROJECT_STATUSES} />
      <FormTextField
        control={control}
        name="nextAction"
        label="Next action"
        placeholder="Optional"
      />
      <FormTextField control={control} name="notes" label="Notes" multiline />
    </FormSheet>
  );
}
