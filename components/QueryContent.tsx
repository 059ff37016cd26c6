import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from '../theme/colors';
import Button from './Button';
import StateMessage from './StateMessage';

interface Props<Data> {
  /** Null data means that the record has been deleted. */
  query: { data: Data | null | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, failed or deleted state. */
export default function QueryContent<Data>({ query, children }: Props<Data>) {
  const colors = useColors();
  if (query.isError) {
    return (
      <StateMessage
        icon={CircleAlert}
        title="Couldn’t load this"
        message="Your data has not been changed."
      >
        <Button label="Try again" onPress={query.refetch} />
      </StateMessage>
    );
  }
  if (query.data === undefined) {
    return (
      <View className="grow items-center py-16">
        <ActivityIndicator aria-label="Loading" color={colors.accent} />
      </View>
    );
  }
  if (query.data === null) {
    return <StateMessage icon={SearchX} title="No longer here" message="This has been deleted." />;
  }
  return children(query.data);
}
