import { memo } from 'react';
import { View } from 'react-native';
import ChoicePills from '../../../components/ChoicePills';
import { CATALOG_BRANDS } from '../../../domain/catalog/brands';
import { type CatalogFilter, listCatalogRanges } from '../../../domain/catalog/catalogFilter';
import { useCatalogQuery } from '../../../hooks/useCatalog';

interface Props {
  filter: CatalogFilter;
  /** Hides the filters that are not in use, to leave room for results above the keyboard. */
  isCompact: boolean;
  onChange: (filter: CatalogFilter) => void;
}

export default memo(function CatalogFilterPills({ filter, isCompact, onChange }: Props) {
  const ranges = listCatalogRanges(useCatalogQuery().data ?? [], filter.brand);
  return (
    <View>
      {(!isCompact || filter.brand !== '') && (
        <ChoicePills
          label="Brand"
          variant="filter"
          options={['', ...CATALOG_BRANDS]}
          value={filter.brand}
          onChange={brand => onChange({ brand, range: '' })}
          getLabel={brand => brand || 'All brands'}
        />
      )}
      {ranges.length > 1 && (!isCompact || filter.range !== '') && (
        <ChoicePills
          key={filter.brand}
          label="Range"
          variant="filter"
          options={['', ...ranges]}
          value={filter.range}
          onChange={range => onChange({ ...filter, range })}
          getLabel={range => range || 'All ranges'}
        />
      )}
    </View>
  );
});
