import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import BottleStatusTag from '../../../components/BottleStatusTag';
import Button from '../../../components/Button';
import GroupHeading from '../../../components/GroupHeading';
import PaintRow from '../../../components/PaintRow';
import QueryContent from '../../../components/QueryContent';
import Typography from '../../../components/Typography';
import type { Bottle } from '../../../domain/bottle';
import type { CatalogPaint } from '../../../domain/catalog/catalog';
import type { Section } from '../../../domain/inventory';
import { type ChoicePurpose, selectPaintChoices } from '../../../domain/paintChoices';
import { useBottleSearch } from '../../../hooks/useBottleSearch';
import { useAddPaints, useCatalogResultsQuery } from '../../../hooks/useCatalog';
import { getDrawDistance } from '../drawDistance';
import SectionedList from '../SectionedList';
import CatalogHeading, { type AddedStatus } from './CatalogHeading';

type Choice = Bottle | CatalogPaint;

interface Props {
  bottles: Bottle[];
  query: string;
  purpose: ChoicePurpose;
  excludedBottleIds: readonly string[];
  header: ReactNode;
  onChoose: (bottle: Bottle) => void;
  onCreateBottle: () => void;
}

export default function ChoiceList({
  bottles,
  query,
  purpose,
  excludedBottleIds,
  header,
  onChoose,
  onCreateBottle,
}: Props) {
  const foundBottles = useBottleSearch(bottles, query);
  const catalogQuery = useCatalogResultsQuery(query);
  // Catalog rows wait for the inventory rows above them, so that no row moves during a tap.
  const catalogResults = foundBottles && catalogQuery.data;
  const addPaints = useAddPaints();
  const [addedStatus, setAddedStatus] = useState<AddedStatus>('owned');

  const sections = useMemo((): Section<Choice>[] => {
    const choices = selectPaintChoices(
      { bottles: foundBottles ?? [], catalogPaints: catalogResults?.paints ?? [] },
      {
        purpose,
        isSearching: query !== '',
        inventory: catalogResults?.inventory ?? new Map(),
        excludedBottleIds,
      },
    );
    return [
      { key: 'inventory', title: 'Your paints', items: choices.bottles },
      { key: 'catalog', title: 'Catalog', items: choices.catalogPaints },
    ];
  }, [catalogResults, excludedBottleIds, foundBottles, purpose, query]);

  function addAndChoose(paint: CatalogPaint) {
    addPaints.run(
      { paints: [paint], status: addedStatus },
      { onSuccess: ([bottle]) => bottle && onChoose(bottle) },
    );
  }

  return (
    <SectionedList
      sections={sections}
      drawDistance={getDrawDistance(query)}
      scrollResetKey={query}
      getKey={choice => ('id' in choice ? choice.id : choice.paintKey)}
      renderHeading={({ key, title }) =>
        key === 'catalog' ? (
          <CatalogHeading title={title} status={addedStatus} onChangeStatus={setAddedStatus} />
        ) : (
          <GroupHeading title={title} className="pt-3" />
        )
      }
      renderRow={choice =>
        'id' in choice ? (
          <PaintRow
            paint={choice}
            trailing={choice.status !== 'owned' && <BottleStatusTag status={choice.status} />}
            onPress={() => onChoose(choice)}
          />
        ) : (
          <PaintRow paint={choice} onPress={() => addAndChoose(choice)} />
        )
      }
      ListHeaderComponent={<>{header}</>}
      ListFooterComponent={
        <View className="gap-4 pt-4">
          <QueryContent query={{ ...catalogQuery, data: catalogResults }}>
            {() =>
              sections.every(section => section.items.length === 0) && (
                <Typography color="muted" className="text-center">
                  Not in your paints or the catalog.
                </Typography>
              )
            }
          </QueryContent>
          <Button
            label="Type in a new bottle"
            icon={Plus}
            variant="dashed"
            onPress={onCreateBottle}
          />
        </View>
      }
    />
  );
}
