import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import BootSplash from 'react-native-bootsplash';
import type { DisplayPort } from '../ports';

export const display: DisplayPort = {
  hideSplash: () => BootSplash.hide({ fade: true }),

  setKeepAwake(isEnabled) {
    if (isEnabled) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  },
};
