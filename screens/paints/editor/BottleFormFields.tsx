import type { ReactNode } from 'react';
import FormChoicePills from '../../../components/FormChoicePills';
import FormTextField from '../../../components/FormTextField';
import { FINISHES, PAINT_TYPES } from '../../../domain/bottle';
import LabelFields from './LabelFields';
import OptionalSwatchField from './OptionalSwatchField';
import StockFields from './StockFields';
import type { BottleForm } from './useBottleForm';

interface Props {
  form: BottleForm;
  isNew: boolean;
  /** Shown below the swatch. */
  swatchAction?: ReactNode;
}

/** An existing bottle is most often opened to change its stock, so there that comes first. */
export default function BottleFormFields({ form, isNew, swatchAction }: Props) {
  const { control } = form;
  return (
    <>
      {!isNew && <StockFields form={form} />}
      <LabelFields form={form} isNew={isNew} />
      <OptionalSwatchField form={form} />
      {swatchAction}
      <FormChoicePills control={control} name="paintType" label="Type" options={PAINT_TYPES} />
      <FormChoicePills control={control} name="finish" label="Finish" options={FINISHES} />
      {isNew && <StockFields form={form} />}
      <FormTextField control={control} name="notes" label="Notes" multiline />
    </>
  );
}
