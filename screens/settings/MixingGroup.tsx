import Droplet from 'lucide-react-native/icons/droplet';
import Percent from 'lucide-react-native/icons/percent';
import { useState } from 'react';
import type { Settings } from '../../domain/settings';
import MixingDefaultsSheet, { type MixingField } from './MixingDefaultsSheet';
import SettingsGroup from './SettingsGroup';
import SettingsRow from './SettingsRow';

interface Props {
  settings: Settings;
}

export default function MixingGroup({ settings }: Props) {
  const [editedField, setEditedField] = useState<MixingField | null>(null);
  return (
    <SettingsGroup title="Mixing">
      <SettingsRow
        icon={Percent}
        title="Default loss allowance"
        subtitle={`${settings.defaultLossPercent}%`}
        onPress={() => setEditedField('defaultLossPercent')}
      />
      <SettingsRow
        icon={Droplet}
        title="Drop label"
        subtitle={settings.dropLabel}
        hasDivider={false}
        onPress={() => setEditedField('dropLabel')}
      />
      {editedField && (
        <MixingDefaultsSheet
          settings={settings}
          focusedField={editedField}
          onClose={() => setEditedField(null)}
        />
      )}
    </SettingsGroup>
  );
}
