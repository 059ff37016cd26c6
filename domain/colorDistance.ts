import { convertRgbToLab65, differenceCiede2000 } from 'culori/fn';
import { type Rgb, toRgb } from './hex';

const getCiede2000 = differenceCiede2000();

function toLab(rgb: Rgb) {
  return convertRgbToLab65({ r: rgb[0] / 255, g: rgb[1] / 255, b: rgb[2] / 255 });
}

/** The CIEDE2000 difference: 0 for equal colors, about 1 when just noticeable. */
export function getColorDistance(hexA: string, hexB: string): number {
  return getCiede2000(toLab(toRgb(hexA)), toLab(toRgb(hexB)));
}
