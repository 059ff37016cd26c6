import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const GUTTER = 20;

const MIN_BOTTOM_INSET = 12;
const TAB_BAR_CLEARANCE = 84;

/** The distance that keeps a control clear of the home bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET);
}

/** The padding of scrolling content. */
export function useContentPadding(hasTabBar: boolean) {
  return {
    paddingHorizontal: GUTTER,
    paddingBottom: useBottomInset() + (hasTabBar ? TAB_BAR_CLEARANCE : MIN_BOTTOM_INSET),
  };
}

export const touchHandling = StyleSheet.create({
  childrenOnly: { pointerEvents: 'box-none' },
  none: { pointerEvents: 'none' },
});
