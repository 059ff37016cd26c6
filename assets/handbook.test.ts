import { HANDBOOK_STAGES, listStageArticles } from '../domain/handbook';
import articles from './handbook.json';

const checkIds = articles.flatMap(({ id, checks }) => checks.map(({ key }) => `${id}/${key}`));

test.each(HANDBOOK_STAGES)('has at least three articles for the %s stage', stage => {
  expect(listStageArticles(stage).length).toBeGreaterThanOrEqual(3);
});

test('assigns every article to a stage', () => {
  expect(HANDBOOK_STAGES.flatMap(listStageArticles)).toEqual(articles);
});

test('has three to six checks in each article', () => {
  expect(articles.filter(({ checks }) => checks.length < 3 || checks.length > 6)).toEqual([]);
});

test('has a unique id for each article', () => {
  expect(new Set(articles.map(({ id }) => id)).size).toBe(articles.length);
});

test('has a unique key for each check of an article', () => {
  expect(new Set(checkIds).size).toBe(checkIds.length);
});

test('calls no colors a match and no paints equivalent', () => {
  expect(JSON.stringify(articles)).not.toMatch(/match|equivalent/i);
});

test('does not mention airbrushes, solvents or protective equipment', () => {
  expect(JSON.stringify(articles)).not.toMatch(/airbrush|solvent|ventilat|respirator|glove/i);
});
