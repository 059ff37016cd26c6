import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Button from '../../../components/Button';
import StateMessage from '../../../components/StateMessage';
import type { StackNavigation } from '../../../navigation/types';

interface Props {
  query: string;
  isFiltered: boolean;
  onClearFilters: () => void;
}

export default function NoBottlesFound({ query, isFiltered, onClearFilters }: Props) {
  const navigation = useNavigation<StackNavigation>();
  return isFiltered ? (
    <StateMessage icon={SearchX} title="No paints found" message="Try another status or brand.">
      <Button label="Clear filters" onPress={onClearFilters} />
    </StateMessage>
  ) : (
    <StateMessage icon={SearchX} title="No paints found" message="You haven’t added this one yet.">
      <Button
        label="Search the catalog"
        onPress={() => navigation.navigate('Catalog', { initialQuery: query })}
      />
      <Button
        label="Type it in"
        variant="secondary"
        onPress={() => navigation.navigate('BottleEditor', { initialName: query })}
      />
    </StateMessage>
  );
}
