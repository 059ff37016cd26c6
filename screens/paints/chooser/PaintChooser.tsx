import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import QueryContent from '../../../components/QueryContent';
import SearchField from '../../../components/SearchField';
import type { Bottle } from '../../../domain/bottle';
import type { ChoicePurpose } from '../../../domain/paintChoices';
import { capitalizeText } from '../../../domain/text';
import { useBottlesQuery } from '../../../hooks/useBottles';
import ChoiceList from './ChoiceList';
import NewBottleSheet from './NewBottleSheet';

const NO_BOTTLE_IDS: readonly string[] = [];

interface Props {
  /** A catalog paint is added to the inventory before it is chosen. */
  onChoose: (bottle: Bottle) => void;
  purpose?: ChoicePurpose;
  excludedBottleIds?: readonly string[];
  /** Rendered above the results, inside the gutters. */
  renderHeader?: (query: string) => ReactNode;
  /** Fixed below the search field. Hidden during a search, so that results fit above the keyboard. */
  toolbar?: ReactNode;
}

/** Searches the inventory, then the catalog. Fills its parent. */
export default function PaintChooser({
  onChoose,
  purpose = 'paint',
  excludedBottleIds = NO_BOTTLE_IDS,
  renderHeader,
  toolbar,
}: Props) {
  const bottlesQuery = useBottlesQuery();
  const searchRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const isSearching = query !== '';

  function chooseBottle(bottle: Bottle) {
    setIsCreating(false);
    if (isSearching) {
      setQuery('');
      searchRef.current?.focus();
    }
    onChoose(bottle);
  }

  return (
    <View className="flex-1">
      <View className="flex-row items-center gap-2 px-gutter pb-1">
        <View className="flex-1">
          <SearchField
            ref={searchRef}
            label={purpose === 'additive' ? 'Search additives' : 'Search paints'}
            query={query}
            onChangeQuery={setQuery}
            autoFocus
          />
        </View>
        <IconButton
          icon={Plus}
          label="New bottle"
          variant="tinted"
          onPress={() => setIsCreating(true)}
        />
      </View>
      {!isSearching && toolbar}
      <QueryContent query={bottlesQuery}>
        {bottles => (
          <ChoiceList
            bottles={bottles}
            query={query.trim()}
            purpose={purpose}
            excludedBottleIds={excludedBottleIds}
            header={renderHeader?.(query)}
            onChoose={chooseBottle}
            onCreateBottle={() => setIsCreating(true)}
          />
        )}
      </QueryContent>
      {isCreating && (
        <NewBottleSheet
          initialFields={{
            name: capitalizeText(query.trim()),
            paintType: purpose === 'additive' ? 'technical' : 'acrylic',
          }}
          onCreated={chooseBottle}
          onClose={() => setIsCreating(false)}
        />
      )}
    </View>
  );
}
