import fc from 'fast-check';
import { buildRecipe } from '../test/builders';
import { createBrushStep, isLinkedStep } from './brushStep';
import { getIds } from './collections';
import { reconcileSteps } from './stepReconciliation';

const miniature = { id: 'miniature', status: 'painting' };

const buildStep = fields =>
  createBrushStep({ miniatureId: miniature.id, layerId: null, position: 0, text: '', ...fields });
const buildLinked = layerId => buildStep({ layerId });
const buildFrozen = layerId => buildStep({ layerId, frozenRecipe: buildRecipe() });
const buildTyped = text => buildStep({ text });
const reconcileNames = (steps, layerIds, owner = miniature) =>
  reconcileSteps(owner, steps, layerIds).map(step => step.layerId ?? step.text);

describe('reconcileSteps', () => {
  it('creates one step for each layer', () => {
    expect(reconcileNames([], ['a', 'b'])).toEqual(['a', 'b']);
  });

  it('inserts a new layer directly after the layer before it', () => {
    const steps = [buildFrozen('a'), buildTyped('Glue'), buildLinked('c')];

    expect(reconcileNames(steps, ['a', 'b', 'c'])).toEqual(['a', 'b', 'Glue', 'c']);
  });

  it('inserts a new first layer after leading typed steps', () => {
    expect(reconcileNames([buildTyped('Glue'), buildLinked('b')], ['a', 'b'])).toEqual([
      'Glue',
      'a',
      'b',
    ]);
  });

  it('drops a linked step whose layer is gone, and keeps a frozen one', () => {
    expect(reconcileNames([buildFrozen('a'), buildLinked('b')], ['c'])).toEqual(['a', 'c']);
  });

  it('reorders linked steps around frozen and typed ones', () => {
    const steps = [buildLinked('a'), buildFrozen('b'), buildTyped('Glue'), buildLinked('c')];

    expect(reconcileNames(steps, ['b', 'c', 'a'])).toEqual(['c', 'b', 'Glue', 'a']);
  });

  it('adds no step to a done miniature', () => {
    expect(
      reconcileNames([buildFrozen('a')], ['a', 'b'], { ...miniature, status: 'done' }),
    ).toEqual(['a']);
  });
});

describe('reconcileSteps for any steps and layers', () => {
  const layerIdLists = fc.shuffledSubarray([...'abcdefg']);
  const stepBuilders = fc.constantFrom(buildLinked, buildFrozen, buildTyped);
  const stepLists = layerIdLists.chain(ids =>
    fc.tuple(...ids.map(id => stepBuilders.map(build => build(id)))),
  );
  const checkProperty = assertResult =>
    fc.assert(
      fc.property(stepLists, layerIdLists, (steps, layerIds) => {
        assertResult({ steps, layerIds, result: reconcileSteps(miniature, steps, layerIds) });
      }),
    );

  it('links every layer that is not frozen, in scheme order', () => {
    checkProperty(({ steps, layerIds, result }) => {
      const expected = layerIds.filter(
        id => !steps.some(step => step.layerId === id && step.frozenRecipe),
      );

      expect(result.filter(isLinkedStep).map(step => step.layerId)).toEqual(expected);
    });
  });

  it('keeps frozen and typed steps in their order', () => {
    const getUnlinkedIds = steps => getIds(steps.filter(step => !isLinkedStep(step)));

    checkProperty(({ steps, result }) =>
      expect(getUnlinkedIds(result)).toEqual(getUnlinkedIds(steps)),
    );
  });

  it('numbers the steps without gaps', () => {
    checkProperty(({ result }) =>
      expect(result.map(step => step.position)).toEqual([...result.keys()]),
    );
  });

  it('is idempotent', () => {
    checkProperty(({ layerIds, result }) =>
      expect(reconcileSteps(miniature, result, layerIds)).toEqual(result),
    );
  });
});
