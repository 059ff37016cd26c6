import { uniqueBy } from '../../domain/collections';
import { ESTIMATE_CAVEAT } from '../../domain/mixing';
import { type Recipe, listMixBottles } from '../../domain/recipe';
import { foldText, formatCount, joinDetails } from '../../domain/text';
import { type CardStep, renderCardStep } from './cardStep';
import { renderSwatchBand } from './graphics';
import { type Html, type HtmlContent, html } from './html';
import { renderDocument, renderGridRows, renderHeader, renderNotes, renderSection } from './layout';
import { renderPaintSummary } from './paintSummary';
import { type DocumentPhoto, type PhotoContents, renderPhotoSection } from './photoSection';

const CAVEAT = html`<p class="detail caveat">${ESTIMATE_CAVEAT}</p>`;

export interface PaintCard {
  label: string;
  title: string;
  /** Shown before the counts of steps and paints. */
  subtitle: string;
  description: string;
  steps: CardStep[];
  photos: DocumentPhoto[];
}

export interface RenderOptions {
  dropLabel: string;
  exportedAt: string;
  photoContents: PhotoContents;
}

function renderSupplies(recipes: readonly Recipe[]): HtmlContent {
  const paints = listMixBottles(recipes).map(bottle => renderPaintSummary(bottle));
  const rows = renderGridRows(paints, { columnCount: 2 });
  const labels = recipes.flatMap(({ additives }) =>
    additives.flatMap(({ bottle, label }) => (bottle ? [] : [label])),
  );
  if (labels.length > 0) {
    rows.push(
      html`<p class="grid-row">
        <b>Also needed:</b> ${joinDetails(...uniqueBy(labels, foldText))}
      </p>`,
    );
  }
  return renderSection('Paints to pull', rows);
}

function renderSteps(steps: readonly CardStep[], dropLabel: string): HtmlContent {
  if (steps.length === 0) {
    return renderSection('Steps', [html`<p class="detail row">No steps yet.</p>`]);
  }
  const rows = steps.map((step, index) => {
    const row = renderCardStep(step, index, dropLabel);
    return index < steps.length - 1 ? row : html`<div class="unbreakable">${row}${CAVEAT}</div>`;
  });
  return renderSection('Steps', rows, 'Dab real paint in the dashed box, beside its estimate');
}

/** The one template for a scheme's card, an as-painted card and the cards in a project brief. */
export function renderCard(
  card: PaintCard,
  { dropLabel, exportedAt, photoContents }: RenderOptions,
): Html {
  const { label, title, subtitle, description, steps, photos } = card;
  const recipes = steps.flatMap(({ content }) => (typeof content === 'string' ? [] : [content]));
  const hexes = recipes.flatMap(recipe => recipe.predictedHex ?? []);
  const summary = joinDetails(
    subtitle,
    formatCount(steps.length, 'step'),
    formatCount(listMixBottles(recipes).length, 'paint'),
  );
  return html`<article>
    ${renderHeader({ label, title, summary, exportedAt }, [
      renderNotes(description),
      hexes.length > 0 && html`<div class="unbreakable">${renderSwatchBand(hexes)}${CAVEAT}</div>`,
    ])}
    ${renderSupplies(recipes)} ${renderSteps(steps, dropLabel)}
    ${renderPhotoSection(photos, photoContents)}
  </article>`;
}

export function renderCardDocument(card: PaintCard, options: RenderOptions): string {
  return renderDocument(joinDetails(card.title, card.label), renderCard(card, options));
}
