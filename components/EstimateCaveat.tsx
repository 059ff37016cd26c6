import Info from 'lucide-react-native/icons/info';
import { memo } from 'react';
import { View } from 'react-native';
import { ESTIMATE_CAVEAT } from '../domain/mixing';
import Icon from './Icon';
import Typography from './Typography';

export default memo(function EstimateCaveat() {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon source={Info} color="muted" size={14} />
      <Typography variant="detail" className="shrink">
        {ESTIMATE_CAVEAT}
      </Typography>
    </View>
  );
});
