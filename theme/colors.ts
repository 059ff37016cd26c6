import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import palette from './palette.json';

export type ColorName = keyof typeof palette.light;

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function getColors(): Record<ColorName, string> {
  return Appearance.getColorScheme() === 'dark' ? palette.dark : palette.light;
}

/** For props that take a color value. Anything styled by class uses the same names there. */
export function useColors(): Record<ColorName, string> {
  return useSyncExternalStore(subscribeToAppearance, getColors);
}
