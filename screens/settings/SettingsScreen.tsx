import Info from 'lucide-react-native/icons/info';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TopBar from '../../components/TopBar';
import { useSaveBackup } from '../../hooks/useBackup';
import { useSettingsQuery } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/types';
import BackupGroup from './BackupGroup';
import DataGroup from './DataGroup';
import MixingGroup from './MixingGroup';
import SettingsGroup from './SettingsGroup';
import SettingsRow from './SettingsRow';

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const settingsQuery = useSettingsQuery();
  const backupFlow = useSaveBackup();
  return (
    <Screen>
      <TopBar title="Settings" onBack={navigation.goBack} />
      <QueryContent query={settingsQuery}>
        {settings => (
          <ScrollContent>
            <MixingGroup settings={settings} />
            <BackupGroup lastBackupAt={settings.lastBackupAt} backupFlow={backupFlow} />
            <DataGroup lastBackupAt={settings.lastBackupAt} backupFlow={backupFlow} />
            <SettingsGroup title="App">
              <SettingsRow
                icon={Info}
                title="About Ferrule"
                subtitle="Limits, privacy and licenses"
                hasDivider={false}
                onPress={() => navigation.navigate('About')}
              />
            </SettingsGroup>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
