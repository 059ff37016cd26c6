import { type Paint, formatPaintOrigin, getCoverage } from '../../domain/bottle';
import { describeSwatch } from '../../domain/colorName';
import { renderSwatch, renderTickBox } from './graphics';
import { type Html, html } from './html';

/** A tick box, and all that is needed to find the bottle. The color is in words for grayscale. */
export function renderPaintSummary(paint: Paint, statusLabel = ''): Html {
  const coverage = getCoverage(paint);
  return html`<div class="columns paint">
    ${renderTickBox(false)} ${renderSwatch(paint.swatchHex, coverage, 'small')}
    <div class="fill">
      <h3>${paint.name}</h3>
      <p class="detail">${formatPaintOrigin(paint)}</p>
      <p class="detail">${paint.swatchHex !== null && describeSwatch(paint.swatchHex, coverage)}</p>
      <p class="accent overline">${statusLabel}</p>
    </div>
  </div>`;
}
