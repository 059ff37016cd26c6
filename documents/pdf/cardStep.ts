import { describeSwatch } from '../../domain/colorName';
import { getLayerTitle } from '../../domain/layer';
import { type Recipe, getMixCoverage } from '../../domain/recipe';
import {
  formatDrops,
  formatParts,
  getMeasuredParts,
  getRecipeLines,
  getSavedScaling,
} from '../../domain/recipeLines';
import { formatCount, formatEnumLabel, joinDetails } from '../../domain/text';
import { DAB_BOX, renderSwatch, renderTickBox } from './graphics';
import { type Html, type HtmlContent, html } from './html';
import { renderNotes } from './layout';

export interface CardStep {
  /** A recipe, or the text of a typed step. */
  content: Recipe | string;
  isDone: boolean;
  /** When and how far the step was painted. Empty on a scheme's card. */
  history: string;
}

function renderMix(recipe: Recipe, dropLabel: string): HtmlContent {
  const hasRatio = getMeasuredParts(recipe).length > 1;
  const lines = getRecipeLines(recipe).map(
    ({ name, parts, drops }) =>
      html`<div class="columns">
        <p class="fill">
          ${hasRatio && parts !== null && html`<b>${formatParts(parts)}</b>`} ${name}
          ${parts === null && html`<span class="detail">as needed</span>`}
        </p>
        ${drops !== null && html`<p class="drops">${formatDrops(drops, dropLabel)}</p>`}
      </div>`,
  );
  const scaling = getSavedScaling(recipe);
  const loss = recipe.lossPercent ? `, with ${recipe.lossPercent}% for loss` : '';
  return [
    lines,
    scaling &&
      html`<p class="detail batch">Total ${formatDrops(scaling.total, dropLabel)}${loss}</p>`,
  ];
}

function renderEstimate(recipe: Recipe): Html {
  const hex = recipe.predictedHex;
  const coverage = getMixCoverage(recipe);
  return html`<p class="detail step-estimate">
      ${hex === null ? 'No estimate' : html`Estimate <b>${hex}</b><br />${describeSwatch(hex, coverage)}`}
    </p>
    ${renderSwatch(hex, coverage, 'large')} ${DAB_BOX}`;
}

function renderRecipeColumns(recipe: Recipe, history: string, dropLabel: string): Html {
  const { title, type, area, coats, brush } = recipe;
  return html`<div class="step-title">
      <h3>${getLayerTitle(recipe)}</h3>
      <p class="detail">${title !== '' && joinDetails(formatEnumLabel(type), area)}</p>
      <p class="detail">${joinDetails(formatCount(coats, 'coat'), brush)}</p>
      <p class="detail accent">${history}</p>
    </div>
    <div class="fill">${renderMix(recipe, dropLabel)}</div>
    ${renderEstimate(recipe)}`;
}

function renderTypedColumns(text: string, history: string): Html {
  return html`<div class="fill">
    <h3>${text}</h3>
    <p class="detail accent">${history}</p>
  </div>`;
}

function renderRecipeNotes({ dilution, technique }: Recipe): HtmlContent {
  return [renderNotes(dilution && `Dilution: ${dilution}`), renderNotes(technique)];
}

export function renderCardStep(
  { content, isDone, history }: CardStep,
  index: number,
  dropLabel: string,
): Html {
  const isTyped = typeof content === 'string';
  return html`<div class="step row unbreakable">
    <div class="columns">
      ${renderTickBox(isDone)}
      <p class="step-number">${index + 1}</p>
      ${isTyped ? renderTypedColumns(content, history) : renderRecipeColumns(content, history, dropLabel)}
    </div>
    ${!isTyped && renderRecipeNotes(content)}
  </div>`;
}
