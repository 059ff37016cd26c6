import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Icon from './Icon';

interface Props {
  isChecked: boolean;
}

/** The picture of a checkbox. The row around it is the control. */
export default function CheckMark({ isChecked }: Props) {
  return (
    <View
      className={clsx(
        'h-7 w-7 items-center justify-center rounded-full border',
        isChecked ? 'border-good bg-good' : 'border-control',
      )}
    >
      {isChecked && <Icon source={Check} color="on-accent" size={16} />}
    </View>
  );
}
