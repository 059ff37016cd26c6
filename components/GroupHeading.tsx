import clsx from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import Typography from './Typography';

interface Props {
  title: string;
  detail?: string;
  className?: string;
}

export default memo(function GroupHeading({ title, detail, className }: Props) {
  return (
    <View className={clsx('flex-row items-center justify-between gap-3', className)}>
      <Typography role="heading" variant="heading" className="shrink">
        {title}
      </Typography>
      {detail ? <Typography variant="detail">{detail}</Typography> : null}
    </View>
  );
});
