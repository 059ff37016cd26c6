import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import Swatch from '../../../components/Swatch';
import Typography from '../../../components/Typography';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { getCoverage } from '../../../domain/bottle';
import { formatCount } from '../../../domain/text';
import { useAddPaints } from '../../../hooks/useCatalog';
import SheetList from '../SheetList';
import CatalogRow from './CatalogRow';
import type { CatalogSelection } from './useCatalogSelection';

interface Props extends CatalogSelection {
  onAdded: () => void;
}

/** Shows the last selected paint, since selecting a search result clears the query. */
export default function SelectionFooter({ selection, setPaintsSelected, onAdded }: Props) {
  const { showToast } = useFeedback();
  const addPaints = useAddPaints();
  const [isReviewing, setIsReviewing] = useState(false);
  const paints = [...selection].reverse();
  const [latestPaint] = paints;

  function addSelection(status: 'owned' | 'wishlist') {
    const destination = status === 'wishlist' ? ' to your wishlist' : '';
    addPaints.run(
      { paints, status },
      {
        onSuccess: () => {
          showToast({ message: `Added ${formatCount(paints.length, 'paint')}${destination}.` });
          onAdded();
        },
      },
    );
  }

  return (
    <View className="-mx-gutter -mt-2 border-t border-rule px-gutter">
      <View className="-mr-2 flex-row items-center gap-2">
        {latestPaint && (
          <Swatch size="dot" hex={latestPaint.swatchHex} coverage={getCoverage(latestPaint)} />
        )}
        <Typography variant="smallLabel" numberOfLines={1} aria-live="polite" className="flex-1">
          {latestPaint?.name}
        </Typography>
        <Button label="Review" variant="text" onPress={() => setIsReviewing(true)} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Wishlist"
          accessibleName={`Add ${paints.length} to wishlist`}
          variant="secondary"
          isDisabled={addPaints.isPending}
          onPress={() => addSelection('wishlist')}
        />
        <Button
          label={`Add ${paints.length} as owned`}
          className="grow"
          isDisabled={addPaints.isPending}
          onPress={() => addSelection('owned')}
        />
      </View>
      {isReviewing && (
        <Sheet title={`${paints.length} ticked`} onClose={() => setIsReviewing(false)}>
          <SheetList
            items={paints}
            getKey={paint => paint.paintKey}
            renderRow={paint => (
              <CatalogRow
                paint={paint}
                isSelected
                onChangeSelected={() => setPaintsSelected([paint], false)}
              />
            )}
          />
        </Sheet>
      )}
    </View>
  );
}
