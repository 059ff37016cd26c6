import { isLinkedStep } from '../../domain/brushStep';
import { getIds, groupBy, indexById } from '../../domain/collections';
import { predictMix } from '../../domain/mixing';
import { getPhotoPath } from '../../services/photos/photoFiles';

const PARENT_FIELDS = {
  layers: 'schemeId',
  ingredients: 'layerId',
  additives: 'layerId',
  brushSteps: 'miniatureId',
};

/** Unticking a step, and reopening a done miniature, unfreeze a step with no model painted. */
const UNFREEZING_ACTIONS = ['setStepProgress', 'updateMiniature'];

export function expectContiguousPositions(library) {
  for (const [tableName, parentField] of Object.entries(PARENT_FIELDS)) {
    for (const rows of groupBy(library[tableName], row => row[parentField]).values()) {
      expect(rows.map(row => row.position)).toEqual([...rows.keys()]);
    }
  }
}

export function expectFreshEstimates({ bottles, layers, ingredients }) {
  const bottlesById = indexById(bottles);
  for (const layer of layers) {
    const inputs = ingredients
      .filter(row => row.layerId === layer.id)
      .map(({ bottleId, parts }) => ({ hex: bottlesById.get(bottleId).swatchHex, parts }));
    expect(layer.predictedHex).toBe(predictMix(inputs));
  }
}

export function expectFrozenStepsUnchanged(previous, current, actionName) {
  const miniatureIds = getIds(current.miniatures);
  const stepsById = indexById(current.brushSteps);
  for (const { id, miniatureId, frozenRecipe, frozenAt } of previous.brushSteps) {
    const step = stepsById.get(id);
    const isUnfrozen =
      UNFREEZING_ACTIONS.includes(actionName) && !step?.frozenRecipe && !step?.modelsDone;
    if (frozenRecipe && miniatureIds.includes(miniatureId) && !isUnfrozen) {
      expect(step).toEqual({ ...step, frozenRecipe, frozenAt });
    }
  }
}

export function expectStepsToFollowSchemes({ miniatures, brushSteps, layers }) {
  for (const miniature of miniatures) {
    const steps = brushSteps.filter(step => step.miniatureId === miniature.id);
    const layerIds = getIds(layers.filter(layer => layer.schemeId === miniature.schemeId));
    const linkedLayerIds = steps.filter(isLinkedStep).map(step => step.layerId);
    expect(linkedLayerIds).toEqual(layerIds.filter(id => linkedLayerIds.includes(id)));
    if (miniature.status !== 'done') {
      expect(steps.map(step => step.layerId)).toEqual(expect.arrayContaining(layerIds));
    }
  }
}

export function expectOneFilePerPhoto({ photos }, files) {
  expect(files.listAllFiles(files.documentDirectory)).toEqual(
    photos.map(photo => getPhotoPath(files, photo.fileUri)).sort(),
  );
}
