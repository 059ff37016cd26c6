import { createId } from '../../domain/ids';
import { LAYER_TYPES } from '../../domain/layer';
import * as bottles from '../../services/bottles/bottles';
import * as layers from '../../services/schemes/layers';
import * as schemes from '../../services/schemes/schemes';
import { buildBottle, buildRecipe } from '../builders';
import { defineAction } from './defineAction';

const SWATCHES = ['#0F3D7C', '#FFD900', '#000000', '#FFFFFF', null];
const PARTS = [1, 3, 0.01, 2.75, 999];
const NAMES = ['Bone armor', '🖌'.repeat(80), `${'a'.repeat(72)} ${'b'.repeat(7)}`];

function chooseRecipe({ choose, chooseRow }) {
  const paints = new Set([chooseRow('bottles'), chooseRow('bottles')]);
  return buildRecipe(
    [...paints].map(bottle => [bottle, choose(PARTS)]),
    {
      type: choose(LAYER_TYPES),
      additives: choose([
        [{ bottle: chooseRow('bottles'), label: '', parts: choose(PARTS) }],
        [{ bottle: null, label: 'Water', parts: null }],
        [],
      ]),
      ...choose([{ targetDrops: 30, lossPercent: 10 }, {}]),
    },
  );
}

/** A bottle that a layer uses, and a different bottle. */
function chooseBottlePair({ chooseRow }) {
  const { bottleId, layerId } = chooseRow('ingredients');
  return { bottleId, layerId, otherBottle: chooseRow('bottles', ({ id }) => id !== bottleId) };
}

export const RECIPE_ACTIONS = [
  defineAction(bottles.addPaints, ({ choose }) => ({
    paints: [buildBottle({ swatchHex: choose(SWATCHES) }), buildBottle()],
    status: choose(['owned', 'wishlist']),
  })),
  defineAction(bottles.saveBottle, ({ choose, chooseRow }) => {
    const bottle = chooseRow('bottles');
    return { bottleId: bottle.id, fields: { ...bottle, swatchHex: choose(SWATCHES) } };
  }),
  defineAction(bottles.setBottleStock, ({ choose, chooseRow }) => ({
    id: chooseRow('bottles').id,
    status: choose(['empty', 'wishlist']),
    quantity: 0,
  })),
  defineAction(bottles.deleteBottle, choices => {
    const { bottleId, otherBottle } = chooseBottlePair(choices);
    return { bottleId, replacement: choices.choose([undefined, otherBottle]) };
  }),
  defineAction(bottles.replaceBottleInLayers, choices => {
    const { bottleId, layerId, otherBottle } = chooseBottlePair(choices);
    const { schemeId } = choices.chooseRow('layers', ({ id }) => id === layerId);
    return {
      bottleId,
      substitutes: [{ bottle: otherBottle, parts: 1 }],
      layerFilter: choices.choose([{ schemeId }, { id: layerId }]),
    };
  }),

  defineAction(schemes.createScheme, ({ choose }) => ({ name: choose(NAMES), description: '' })),
  defineAction(schemes.updateScheme, ({ choose, chooseRow }) => ({
    schemeId: chooseRow('schemes').id,
    fields: { name: choose(NAMES), description: ' Two\r\nlines ' },
  })),
  defineAction(schemes.duplicateScheme, ({ chooseRow }) => chooseRow('schemes').id),
  defineAction(schemes.deleteScheme, ({ chooseRow }) => chooseRow('schemes').id),

  defineAction(layers.saveLayer, choices => {
    const { id, schemeId } = choices.chooseRow('layers');
    return { schemeId, layerId: choices.choose([id, createId()]), recipe: chooseRecipe(choices) };
  }),
  defineAction(layers.appendLayers, choices => ({
    schemeId: choices.chooseRow('schemes').id,
    recipes: [chooseRecipe(choices), chooseRecipe(choices)],
  })),
  defineAction(layers.duplicateLayer, ({ chooseRow }) => chooseRow('layers').id),
  defineAction(layers.moveLayer, ({ choose, chooseRow }) => ({
    layerId: chooseRow('layers').id,
    toIndex: choose([2, 1, 0]),
  })),
  defineAction(layers.deleteLayer, ({ chooseRow }) => chooseRow('layers').id),
];
