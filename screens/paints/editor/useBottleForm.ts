import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { type BottleFields, getCoverage } from '../../../domain/bottle';
import { parseHex } from '../../../domain/hex';
import { createBottleFormSchema } from '../../../domain/inventory';
import { useDuplicateCheck } from '../../../hooks/useBottles';

const NEW_BOTTLE_FIELDS: BottleFields = {
  brand: '',
  name: '',
  range: '',
  code: '',
  paintType: 'acrylic',
  finish: 'matte',
  swatchHex: null,
  status: 'owned',
  quantity: 1,
  notes: '',
};

export function createFormValues(initialFields: Partial<BottleFields>) {
  const fields = { ...NEW_BOTTLE_FIELDS, ...initialFields };
  // The stepper edits text, so a numeric default would never compare as unchanged again.
  return { ...fields, quantity: String(fields.quantity) };
}

export function useBottleForm(bottleId: string, initialFields: Partial<BottleFields>) {
  const schema = createBottleFormSchema(useDuplicateCheck(bottleId));
  return useForm({ resolver: zodResolver(schema), defaultValues: createFormValues(initialFields) });
}

export type BottleForm = ReturnType<typeof useBottleForm>;

/** The swatch as the form shows it now. `hex` is null while its text is empty or invalid. */
export function useFormSwatch({ control }: BottleForm) {
  const [swatchText, paintType, finish] = useWatch({
    control,
    name: ['swatchHex', 'paintType', 'finish'],
  });
  return { hex: parseHex(swatchText ?? ''), coverage: getCoverage({ paintType, finish }) };
}
