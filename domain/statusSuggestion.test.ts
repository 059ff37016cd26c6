import { suggestMiniatureStatus, suggestProjectStatus } from './statusSuggestion';

describe('suggestMiniatureStatus', () => {
  const buildSteps = (types, done) =>
    types.map(type => ({ done, recipe: type === 'typed' ? null : { type } }));

  it.each([
    ['unprimed', [], [], null],
    ['unprimed', [], ['primer'], null],
    ['unprimed', ['typed'], ['primer'], null],
    ['unprimed', ['primer'], ['basecoat'], 'primed'],
    ['primed', ['primer', 'basecoat'], ['basing'], 'painting'],
    ['painting', ['basecoat', 'varnish'], ['wash'], null],
    ['painting', ['basecoat', 'basing'], ['varnish'], 'basing'],
    ['basing', ['basing', 'varnish'], ['typed'], 'varnished'],
    ['basing', ['primer'], ['basecoat'], null],
    ['painting', ['basecoat', 'typed'], [], 'done'],
    ['done', ['basecoat'], [], null],
  ])('%s with %j ticked and %j unticked gives %s', (status, ticked, unticked, expected) => {
    const steps = [...buildSteps(ticked, true), ...buildSteps(unticked, false)];

    expect(suggestMiniatureStatus(status, steps)).toBe(expected);
  });
});

describe('suggestProjectStatus', () => {
  it.each([
    ['planning', [], null],
    ['planning', ['unprimed'], null],
    ['planning', ['unprimed', 'primed'], 'in_progress'],
    ['paused', ['painting'], null],
    ['in_progress', ['done', 'done'], 'done'],
    ['done', ['done'], null],
    ['done', ['done', 'unprimed'], 'in_progress'],
  ])('%s with miniatures %j gives %s', (projectStatus, statuses, expected) => {
    const miniatures = statuses.map(status => ({ status, progress: { doneStepCount: 0 } }));

    expect(suggestProjectStatus(projectStatus, miniatures)).toBe(expected);
  });
});
