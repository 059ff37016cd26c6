import CheckMark from '../../../components/CheckMark';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import type { Bottle } from '../../../domain/bottle';
import type { Section } from '../../../domain/inventory';
import { formatCount } from '../../../domain/text';
import SheetList from '../SheetList';

interface Props {
  brands: Section<Bottle>[];
  selectedKey: string;
  onChoose: (brandKey: string) => void;
  onClose: () => void;
}

export default function BrandFilterSheet({ brands, selectedKey, onChoose, onClose }: Props) {
  return (
    <Sheet title="Filter by brand" onClose={onClose}>
      <SheetList
        items={brands}
        getKey={brand => brand.key}
        renderRow={({ key, title, items }) => (
          <ListRow
            title={title}
            subtitle={formatCount(items.length, 'bottle')}
            trailing={<CheckMark isChecked={key === selectedKey} />}
            isChecked={key === selectedKey}
            onPress={() => onChoose(key)}
          />
        )}
      />
    </Sheet>
  );
}
