import { Platform } from 'react-native';

/** UIKit's dismissal transition takes about 500 ms. */
export const IOS_DISMISSAL_MS = 650;

/**
 * On iOS, both picker libraries return a selection without waiting for the picker's dismissal,
 * and neither reports its end. UIKit can reject a presentation during that transition, and
 * React Native's Modal never retries one, so the sheet would stay mounted but invisible.
 */
export async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS === 'ios') {
    await new Promise<void>(resolve => setTimeout(resolve, IOS_DISMISSAL_MS));
  }
}
