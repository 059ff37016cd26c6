import { useColorScheme } from 'react-native';
import palette from './palette.json';

export type ColorName = keyof typeof palette.light;

/** For props that take a color value. Anything styled by class uses the same names there. */
export function useColors(): Record<ColorName, string> {
  return useColorScheme() === 'dark' ? palette.dark : palette.light;
}
