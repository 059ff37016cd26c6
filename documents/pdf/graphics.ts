import type { Coverage } from '../../domain/bottle';
import { parseHex } from '../../domain/hex';
import { type Html, html } from './html';

// Colors are SVG fills, because iOS can drop CSS backgrounds when it prints.

/** A lighter half for transparent paint, and a sheen for metallic paint. */
const COVERAGE_PATHS = {
  transparent: 'M94 6A20 20 0 0 1 100 20V80A20 20 0 0 1 80 100H20A20 20 0 0 1 6 94Z',
  metallic: 'M0 70L70 0H80A20 20 0 0 1 94 6L6 94A20 20 0 0 1 0 80Z',
};

function getFill(hex: string | null): string {
  return parseHex(hex ?? '') ?? 'none';
}

/** A null `hex` is drawn as a struck-through box. */
export function renderSwatch(
  hex: string | null,
  coverage: Coverage,
  size: 'small' | 'large',
): Html {
  const mark =
    hex === null
      ? html`<path d="M6 94L94 6" class="outline" />`
      : coverage !== 'opaque' &&
        html`<path d="${COVERAGE_PATHS[coverage]}" fill="#E8E8E8" fill-opacity="0.55" />`;
  return html`<svg class="swatch-${size}" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="20" fill="${getFill(hex)}" />
    ${mark}
    <rect width="100" height="100" rx="20" fill="none" class="outline" />
  </svg>`;
}

/** An empty box for a dab of real paint. */
export const DAB_BOX = html`<svg class="swatch-large" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="20" fill="none" stroke-dasharray="3 2" class="outline" />
</svg>`;

export function renderTickBox(isTicked: boolean): Html {
  return html`<svg class="tick-box" viewBox="0 0 100 100" fill="none">
    <rect width="100" height="100" rx="20" class="outline" />
    ${isTicked && html`<path d="M24 52L43 71L77 30" class="tick" />`}
  </svg>`;
}

export function renderSwatchBand(hexes: readonly string[]): Html {
  return html`<svg class="band" viewBox="0 0 ${hexes.length} 1" preserveAspectRatio="none">
    ${hexes.map((hex, index) => html`<rect x="${index}" width="1" height="1" fill="${getFill(hex)}" />`)}
    <rect width="${hexes.length}" height="1" fill="none" class="outline" />
  </svg>`;
}

export function renderProgressBar(value: number, max: number): Html {
  const percent = max > 0 ? Math.round((100 * value) / max) : 0;
  return html`<svg class="progress">
    <rect width="100%" height="100%" rx="3" class="progress-track" />
    <rect width="${percent}%" height="100%" rx="3" class="progress-value" />
  </svg>`;
}
