import { useEffect, useMemo } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import FormTextField from '../../../components/FormTextField';
import { listBrandSuggestions, listRangeSuggestions } from '../../../domain/catalog/suggestions';
import { useBrandRangesQuery } from '../../../hooks/useBottles';
import { useCatalogQuery } from '../../../hooks/useCatalog';
import type { BottleForm } from './useBottleForm';

interface Props {
  form: BottleForm;
  isNew: boolean;
}

/** What is printed on the bottle: name, brand, range and code. */
export default function LabelFields({ form: { control, trigger }, isNew }: Props) {
  const [brand, range] = useWatch({ control, name: ['brand', 'range'] });
  const { dirtyFields, isSubmitted } = useFormState({ control });
  const isSuggestingBrand = isNew || brand === '' || dirtyFields.brand === true;
  const isSuggestingRange = isNew || range === '' || dirtyFields.range === true;

  const { data: inventory } = useBrandRangesQuery();
  const { data: catalog } = useCatalogQuery(isSuggestingRange && brand !== '');
  const brands = useMemo(() => listBrandSuggestions(inventory ?? []), [inventory]);
  const ranges = useMemo(
    () => listRangeSuggestions(inventory ?? [], catalog ?? [], brand),
    [brand, catalog, inventory],
  );

  // The duplicate error is shown on the name, but another brand or range also resolves it.
  useEffect(() => {
    if (isSubmitted) {
      void trigger('name');
    }
  }, [brand, isSubmitted, range, trigger]);

  const textProps = { control, autoCapitalize: 'words', autoCorrect: false } as const;
  return (
    <>
      <FormTextField {...textProps} name="name" label="Name" autoFocus={isNew} />
      <FormTextField
        {...textProps}
        name="brand"
        label="Brand"
        suggestions={isSuggestingBrand ? brands : undefined}
      />
      <FormTextField
        {...textProps}
        name="range"
        label="Range"
        suggestions={isSuggestingRange ? ranges : undefined}
      />
      <FormTextField {...textProps} name="code" label="Code" autoCapitalize="characters" />
    </>
  );
}
