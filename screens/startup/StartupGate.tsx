import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { ServicesProvider } from '../../contexts/ServicesContext';
import { useStartup } from '../../hooks/useStartup';
import type { Platform } from '../../platform/ports';
import ProblemScreen from './ProblemScreen';
import RenderErrorScreen from './RenderErrorScreen';
import UnreadableDatabaseScreen from './UnreadableDatabaseScreen';

interface Props {
  platform: Platform;
  children: ReactNode;
}

/** Renders the app once its database is open, or the reason why it cannot be shown. */
export default function StartupGate({ platform, children }: Props) {
  const { state, reopen } = useStartup(platform);
  switch (state.status) {
    case 'opening':
      return <View className="flex-1 bg-page" />;
    case 'unreadable':
      return <UnreadableDatabaseScreen platform={platform} onReopen={reopen} />;
    case 'newer':
      return (
        <ProblemScreen
          icon={CircleArrowUp}
          title="Update Ferrule to continue"
          message="Your data was saved by a newer version, and has been left untouched. Update the app without uninstalling it: uninstalling erases your data."
        />
      );
    case 'ready':
      return (
        <ServicesProvider context={state.context}>
          <ErrorBoundary FallbackComponent={RenderErrorScreen}>{children}</ErrorBoundary>
        </ServicesProvider>
      );
  }
}
