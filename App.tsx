import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FeedbackProvider } from './contexts/FeedbackContext';
import RootNavigator from './navigation/RootNavigator';
import type { Platform } from './platform/ports';
import StartupGate from './screens/startup/StartupGate';

interface Props {
  platform: Platform;
}

export default function App({ platform }: Props) {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <FeedbackProvider>
          <StartupGate platform={platform}>
            <RootNavigator />
          </StartupGate>
        </FeedbackProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
