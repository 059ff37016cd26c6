import ListFilter from 'lucide-react-native/icons/list-filter';
import Share from 'lucide-react-native/icons/share';
import { memo, useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import ProgressBar from '../../../components/ProgressBar';
import type { Bottle } from '../../../domain/bottle';
import type { Section } from '../../../domain/inventory';
import { useExportInventory } from '../../../hooks/useCsvExports';
import BrandFilterSheet from './BrandFilterSheet';

interface Props {
  brands: Section<Bottle>[];
  selectedBrand: Section<Bottle>;
  onChooseBrand: (brandKey: string) => void;
}

export default memo(function InventoryToolbar({ brands, selectedBrand, onChooseBrand }: Props) {
  const exportInventory = useExportInventory();
  const [isChoosingBrand, setIsChoosingBrand] = useState(false);

  function chooseBrand(brandKey: string) {
    setIsChoosingBrand(false);
    onChooseBrand(brandKey);
  }

  return (
    <View>
      <View className="-mx-2 flex-row justify-between">
        <Button
          label={selectedBrand.title}
          accessibleName={`Filter by brand: ${selectedBrand.title}`}
          icon={ListFilter}
          variant="text"
          className="shrink"
          onPress={() => setIsChoosingBrand(true)}
        />
        <Button
          label="Export CSV"
          icon={Share}
          variant="text"
          isBusy={exportInventory.isPending}
          onPress={exportInventory.run}
        />
      </View>
      {exportInventory.isPending && (
        <ProgressBar label="Exporting" value={exportInventory.progress} max={1} />
      )}
      {isChoosingBrand && (
        <BrandFilterSheet
          brands={brands}
          selectedKey={selectedBrand.key}
          onChoose={chooseBrand}
          onClose={() => setIsChoosingBrand(false)}
        />
      )}
    </View>
  );
});
