/** sRGB channels from 0 to 255. */
export type Rgb = readonly [red: number, green: number, blue: number];

/** No real paint reflects less, and a channel nearer to 0 dominates every mix. */
const MIN_PAINT_CHANNEL = 0x20;

/** Reads three or six digits, with or without "#". Returns "#RRGGBB", or null if invalid. */
export function parseHex(text: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(text.trim())?.[1];
  if (!digits) {
    return null;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`.toUpperCase();
}

/** `hex` must be "#RRGGBB", as `parseHex` returns it. */
export function toRgb(hex: string): Rgb {
  const value = parseInt(hex.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

export function toHex(channels: readonly number[]): string {
  const digits = channels.map(channel => Math.round(channel).toString(16).padStart(2, '0'));
  return `#${digits.join('')}`.toUpperCase();
}

export function raiseDarkChannels(hex: string): string {
  return toHex(toRgb(hex).map(channel => Math.max(channel, MIN_PAINT_CHANNEL)));
}
