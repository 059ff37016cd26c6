/** A tinted background, and the text color that reads on it. */
export const TONES = {
  neutral: { background: 'bg-well', color: 'body' },
  accent: { background: 'bg-accent-tint', color: 'accent' },
  good: { background: 'bg-good-tint', color: 'good' },
  caution: { background: 'bg-caution-tint', color: 'caution' },
  danger: { background: 'bg-danger-tint', color: 'danger' },
  info: { background: 'bg-info-tint', color: 'info' },
} as const;

export type Tone = keyof typeof TONES;
