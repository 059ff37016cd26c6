import { foldText } from '../domain/text';

const MAX_STEM_LENGTH = 40;

/**
 * Joins the painter's `title` to a fixed `ending`: "crimson-cloaks-layers.csv". Only ASCII letters
 * and digits of the title are kept, because the native libraries mishandle other characters.
 */
export function createFileName(title: string, ending: string): string {
  const words = foldText(title)
    .replaceAll("'", '')
    .slice(0, MAX_STEM_LENGTH)
    .match(/[a-z0-9]+/g);
  return [...(words ?? ['ferrule']), ending].join('-');
}
