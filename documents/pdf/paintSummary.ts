import { type Paint, formatPaintOrigin, getCoverage } from '../../domain/bottle';
import { describeSwatch } from '../../domain/colorName';
import { renderSwatch, renderTickBox } from './graphics';
import { type Html, html } from './html';

/** A tick box, and all that is needed to find the bottle. The color is in words for grayscale. */
export function renderPaintSummary(paint: Paint, statusLabel = ''): Html {
  const coverage = getCoverage(paint);
  const colorName = paint.swatchHex !== null && describeSwatch(paint.swatchHex, coverage);
  return html`<div class="columns paint">
    ${renderTickBox(false)} ${renderSwatch(paint.swatchHex, coverage, 'small')}
    <div class="fill">
      <p><b>${paint.name}</b> <span class="detail">${colorName}</span></p>
      <p class="detail">
        <span class="accent overline">${statusLabel}</span> ${formatPaintOrigin(paint)}
      </p>
    </div>
  </div>`;
}
