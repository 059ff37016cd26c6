import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import Screen from '../../components/Screen';
import StateMessage from '../../components/StateMessage';

type Props = ComponentProps<typeof StateMessage>;

/** Fills the window when the app itself cannot be shown. */
export default function ProblemScreen(props: Props) {
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center">
        <StateMessage {...props} />
      </ScrollView>
    </Screen>
  );
}
