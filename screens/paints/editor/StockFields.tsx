import { useRef } from 'react';
import FormChoicePills from '../../../components/FormChoicePills';
import FormStepperField from '../../../components/FormStepperField';
import {
  BOTTLE_STATUSES,
  MAX_QUANTITY,
  bottleFieldsSchema,
  getStatusAfterQuantityChange,
} from '../../../domain/bottle';
import type { BottleForm } from './useBottleForm';

interface Props {
  form: BottleForm;
}

export default function StockFields({ form: { control, getValues, setValue } }: Props) {
  // The text passes through invalid states, such as empty, while a number is retyped.
  const lastValidQuantityRef = useRef(Number(getValues('quantity')));

  function applyQuantityRule(text: string) {
    const { data: quantity } = bottleFieldsSchema.shape.quantity.safeParse(text);
    if (quantity === undefined) {
      return;
    }
    const previous = { status: getValues('status'), quantity: lastValidQuantityRef.current };
    setValue('status', getStatusAfterQuantityChange(previous, quantity), { shouldDirty: true });
    lastValidQuantityRef.current = quantity;
  }

  return (
    <>
      <FormChoicePills control={control} name="status" label="Status" options={BOTTLE_STATUSES} />
      <FormStepperField
        control={control}
        name="quantity"
        label="Quantity"
        min={0}
        max={MAX_QUANTITY}
        onChangeText={applyQuantityRule}
      />
    </>
  );
}
