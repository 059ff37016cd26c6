import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import Screen from '../../components/Screen';
import StateMessage from '../../components/StateMessage';
import { ServicesProvider } from '../../contexts/ServicesContext';
import { useStartup } from '../../hooks/useStartup';
import type { Platform } from '../../platform/ports';

const PROBLEM_TITLES = {
  newer: 'Update Ferrule to continue',
  unreadable: 'Your data can’t be opened',
};

interface Props {
  platform: Platform;
  children: ReactNode;
}

/** Renders the app once its database is open. */
export default function StartupGate({ platform, children }: Props) {
  const startup = useStartup(platform);
  if (startup.status === 'ready') {
    return <ServicesProvider context={startup.context}>{children}</ServicesProvider>;
  }
  return (
    <Screen>
      {startup.status === 'failed' && (
        <StateMessage
          icon={CircleAlert}
          title={PROBLEM_TITLES[startup.problem]}
          message="Nothing has been changed."
        />
      )}
    </Screen>
  );
}
