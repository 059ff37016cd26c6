import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps } from 'react';
import { ActivityIndicator } from 'react-native';
import ActionRow from '../../components/ActionRow';
import Icon from '../../components/Icon';
import { useColors } from '../../theme/colors';

interface Props extends Omit<ComponentProps<typeof ActionRow>, 'trailing'> {
  isBusy?: boolean;
}

export default function SettingsRow({ isBusy = false, ...rowProps }: Props) {
  const colors = useColors();
  return (
    <ActionRow
      {...rowProps}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          rowProps.onPress && <Icon source={ChevronRight} color="muted" size={18} />
        )
      }
    />
  );
}
