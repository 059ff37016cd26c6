import { convertRgbToOklab } from 'culori/fn';
import type { Coverage } from './bottle';
import { toRgb } from './hex';
import { capitalizeText } from './text';

interface HueFamily {
  /** Exclusive upper bound of the Oklch hue, in degrees. */
  maxHue: number;
  name: string;
  /** Qualifies a gray that leans toward this hue. */
  tint: string;
  /** Replaces `name` when the color is dark or dull. */
  dullName?: string;
  /** Replaces `name` when the color is light. */
  paleName?: string;
}

const PURPLISH_RED: HueFamily = {
  maxHue: 12,
  name: 'purplish red',
  tint: 'reddish',
  paleName: 'pink',
};

const HUE_FAMILIES: readonly HueFamily[] = [
  PURPLISH_RED,
  { maxHue: 36, name: 'red', tint: 'reddish', dullName: 'reddish brown', paleName: 'pink' },
  {
    maxHue: 47,
    name: 'reddish orange',
    tint: 'brownish',
    dullName: 'reddish brown',
    paleName: 'peach',
  },
  { maxHue: 72, name: 'orange', tint: 'brownish', dullName: 'brown', paleName: 'peach' },
  {
    maxHue: 92,
    name: 'orange yellow',
    tint: 'brownish',
    dullName: 'yellowish brown',
    paleName: 'beige',
  },
  { maxHue: 114, name: 'yellow', tint: 'yellowish', dullName: 'olive', paleName: 'beige' },
  { maxHue: 132, name: 'yellow green', tint: 'greenish', dullName: 'olive green' },
  { maxHue: 170, name: 'green', tint: 'greenish' },
  { maxHue: 218, name: 'blue green', tint: 'greenish' },
  { maxHue: 280, name: 'blue', tint: 'bluish' },
  { maxHue: 298, name: 'violet', tint: 'purplish' },
  { maxHue: 335, name: 'purple', tint: 'purplish' },
  { maxHue: 355, name: 'reddish purple', tint: 'purplish', paleName: 'pink' },
];

const MAX_NEUTRAL_CHROMA = 0.012;
const MAX_GRAY_CHROMA = 0.03;
const MAX_DULL_CHROMA = 0.09;
const MIN_STRONG_CHROMA = 0.16;

function getLightnessWord(lightness: number): string {
  if (lightness < 0.46) {
    return 'dark';
  }
  return lightness > 0.76 ? 'light' : '';
}

function getGrayWords(lightness: number, tint: string): string[] {
  if (lightness < 0.28) {
    return [tint, 'black'];
  }
  return lightness > 0.91 ? [tint, 'white'] : [getLightnessWord(lightness), tint, 'gray'];
}

function getHueName(
  { name, dullName, paleName }: HueFamily,
  lightness: number,
  chroma: number,
): string {
  const isDull = chroma < MAX_DULL_CHROMA;
  // Any light red reads as pink, and a dark red stays red; oranges and yellows do the opposite.
  const isRed = paleName === 'pink';
  if (lightness > 0.7) {
    return isRed || isDull ? (paleName ?? name) : name;
  }
  return isDull || (!isRed && lightness < 0.62) ? (dullName ?? name) : name;
}

/** Names a color in lowercase words, such as "dark reddish brown". */
export function describeColor(hex: string): string {
  const [red, green, blue] = toRgb(hex);
  const { l: lightness, a, b } = convertRgbToOklab({ r: red / 255, g: green / 255, b: blue / 255 });
  const chroma = Math.hypot(a, b);
  const hue = ((Math.atan2(b, a) * 180) / Math.PI + 360) % 360;
  const family = HUE_FAMILIES.find(({ maxHue }) => hue < maxHue) ?? PURPLISH_RED;

  const words =
    chroma < MAX_GRAY_CHROMA
      ? getGrayWords(lightness, chroma < MAX_NEUTRAL_CHROMA ? '' : family.tint)
      : [
          chroma >= MIN_STRONG_CHROMA && lightness >= 0.45 ? 'strong' : getLightnessWord(lightness),
          getHueName(family, lightness, chroma),
        ];
  return words.filter(Boolean).join(' ');
}

/** "Dark red", or with its coverage, "Dark red, transparent". */
export function describeSwatch(hex: string, coverage: Coverage): string {
  const colorName = capitalizeText(describeColor(hex));
  return coverage === 'opaque' ? colorName : `${colorName}, ${coverage}`;
}
