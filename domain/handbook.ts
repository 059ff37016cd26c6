import articles from '../assets/handbook.json';
import type { ChecklistTick } from './checklistTick';
import { sumBy } from './collections';

export const HANDBOOK_STAGES = ['scheme', 'paint', 'mix', 'brush', 'finish', 'handoff'] as const;

export type HandbookStage = (typeof HANDBOOK_STAGES)[number];

/** Stored ticks refer to an article's `id` and a check's `key`, so neither may ever change. */
export type HandbookArticle = (typeof articles)[number];

interface CheckProgress {
  checkCount: number;
  doneCheckCount: number;
}

export function listStageArticles(stage: HandbookStage): HandbookArticle[] {
  return articles.filter(article => article.stage === stage);
}

export function getArticle(articleId: string): HandbookArticle {
  const article = articles.find(({ id }) => id === articleId);
  if (!article) {
    throw new Error(`Handbook has no article with id ${articleId}`);
  }
  return article;
}

export function isCheckDone(
  ticks: readonly ChecklistTick[],
  articleId: string,
  checkKey: string,
): boolean {
  return ticks.some(
    tick => tick.done && tick.handbookItemId === articleId && tick.checkKey === checkKey,
  );
}

/** A tick for a check that the Handbook no longer has is not counted. */
export function getCheckProgress(
  countedArticles: readonly HandbookArticle[],
  ticks: readonly ChecklistTick[],
): CheckProgress {
  return {
    checkCount: sumBy(countedArticles, ({ checks }) => checks.length),
    doneCheckCount: sumBy(
      countedArticles,
      ({ id, checks }) => checks.filter(({ key }) => isCheckDone(ticks, id, key)).length,
    ),
  };
}

export function formatCheckProgress({ checkCount, doneCheckCount }: CheckProgress): string {
  return `${doneCheckCount} of ${checkCount} checks`;
}
