import type { ChecklistTick } from '../../domain/checklistTick';
import {
  HANDBOOK_STAGES,
  formatCheckProgress,
  getCheckProgress,
  listStageArticles,
} from '../../domain/handbook';
import { formatMiniatureKind } from '../../domain/miniature';
import type { MiniatureDetail } from '../../domain/miniatureDetail';
import type { NextAction } from '../../domain/nextAction';
import { formatProjectProgress } from '../../domain/project';
import { hasDivergedRecipe } from '../../domain/stepProgress';
import { formatCount, formatEnumLabel, joinDetails } from '../../domain/text';
import type { PaintShortage, ProjectBrief } from './briefContents';
import { renderProgressBar } from './graphics';
import { type Html, type HtmlContent, html } from './html';
import { renderDocument, renderGridRows, renderHeader, renderNotes, renderSection } from './layout';
import { type RenderOptions, renderCard } from './paintCard';
import { renderPaintSummary } from './paintSummary';
import { renderPhotoSection } from './photoSection';

function renderNextAction({ text }: NextAction): Html {
  return html`<p class="accent overline">Next action</p>
    <p>${text}</p>`;
}

function renderProjectNextAction({ nextAction, miniatures }: ProjectBrief): HtmlContent {
  if (nextAction === null) {
    return null;
  }
  const source = miniatures.find(detail => detail.nextAction?.sourceId === nextAction.sourceId);
  return html`<div class="next-action unbreakable">
    ${renderNextAction(nextAction)}
    <p class="detail">${source?.miniature.name ?? ''}</p>
  </div>`;
}

function renderMiniature({
  miniature,
  scheme,
  steps,
  progress,
  nextAction,
}: MiniatureDetail): Html {
  const { stepCount, doneStepCount } = progress;
  const divergedCount = steps.filter(hasDivergedRecipe).length;
  const divergence = `${formatCount(divergedCount, 'step')} used an earlier recipe, which is on the as-painted card.`;
  return html`<div class="row unbreakable">
    <div class="columns">
      <div class="fill">
        <h3>${miniature.name}</h3>
        <p class="detail">${formatMiniatureKind(miniature)}</p>
        <p class="detail">${scheme ? `Scheme: ${scheme.name}` : 'No scheme'}</p>
      </div>
      <div class="fill">
        <h3>${formatEnumLabel(miniature.status)}</h3>
        <p class="detail">
          ${stepCount > 0 ? `${doneStepCount} of ${formatCount(stepCount, 'step')}` : 'No steps'}
        </p>
        ${stepCount > 0 && renderProgressBar(doneStepCount, stepCount)}
      </div>
      <div class="fill">${nextAction && renderNextAction(nextAction)}</div>
    </div>
    <p class="detail accent">${divergedCount > 0 && divergence}</p>
  </div>`;
}

function renderShortages(shortages: readonly PaintShortage[]): HtmlContent {
  const cells = shortages.map(({ paint, statusLabel }) => renderPaintSummary(paint, statusLabel));
  return renderSection(
    'Low or missing paints',
    cells.length > 0
      ? renderGridRows(cells, { columnCount: 2 })
      : [html`<p class="detail grid-row">None.</p>`],
  );
}

function renderHandbookProgress(ticks: readonly ChecklistTick[]): HtmlContent {
  const cells = HANDBOOK_STAGES.map(stage => {
    const progress = getCheckProgress(listStageArticles(stage), ticks);
    return html`<h3>${formatEnumLabel(stage)}</h3>
      <p class="detail">${formatCheckProgress(progress)}</p>
      ${renderProgressBar(progress.doneCheckCount, progress.checkCount)}`;
  });
  return renderSection('Handbook progress', renderGridRows(cells, { columnCount: cells.length }));
}

export function renderBriefDocument(brief: ProjectBrief, options: RenderOptions): string {
  const { project, progress } = brief;
  const header = {
    label: 'Project brief',
    title: project.name,
    summary: joinDetails(formatEnumLabel(project.status), formatProjectProgress(progress)),
    exportedAt: options.exportedAt,
  };
  const overview = [
    renderHeader(header, [renderNotes(project.notes), renderProjectNextAction(brief)]),
    renderSection('Miniatures and units', brief.miniatures.map(renderMiniature)),
    renderShortages(brief.shortages),
    renderHandbookProgress(brief.ticks),
    renderPhotoSection(brief.photos, options.photoContents),
  ];
  return renderDocument(joinDetails(header.title, header.label), [
    html`<article>${overview}</article>`,
    brief.cards.map(card => renderCard(card, options)),
  ]);
}
