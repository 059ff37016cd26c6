import type { Bottle, BottleFields } from '../../domain/bottle';
import { createId } from '../../domain/ids';
import type { LayerType } from '../../domain/layer';
import { EMPTY_RECIPE_DRAFT, type RecipeDraft } from '../../domain/recipe';
import { saveBottle } from '../../services/bottles/bottles';
import type { ServiceContext } from '../../services/context';
import { appendLayers } from '../../services/schemes/layers';
import { createScheme } from '../../services/schemes/schemes';

function buildLayer(
  type: LayerType,
  area: string,
  paints: [Bottle, number][],
  fields: Partial<RecipeDraft<Bottle>> = {},
): RecipeDraft<Bottle> {
  const ingredients = paints.map(([bottle, parts]) => ({ bottle, parts }));
  return { ...EMPTY_RECIPE_DRAFT, type, area, ingredients, ...fields };
}

function addBottle(
  context: ServiceContext,
  name: string,
  range: string,
  swatchHex: string,
  fields: Partial<BottleFields> = {},
) {
  const defaults = {
    brand: 'Citadel',
    code: '',
    paintType: 'acrylic',
    finish: 'matte',
    status: 'owned',
    quantity: 1,
    notes: '',
  } as const;
  return saveBottle(context, {
    bottleId: createId(),
    fields: { ...defaults, name, range, swatchHex, ...fields },
  });
}

async function addScheme(context: ServiceContext, name: string, recipes: RecipeDraft<Bottle>[]) {
  const scheme = await createScheme(context, { name, description: '' });
  await appendLayers(context, { schemeId: scheme.id, recipes });
  return scheme;
}

export async function addCrimsonScheme(context: ServiceContext) {
  const darkRed = await addBottle(context, 'Khorne Red', 'Base', '#652020');
  const wash = await addBottle(context, 'Carroburg Crimson', 'Shade', '#BD7FA5', {
    paintType: 'wash',
    status: 'low',
  });
  const red = await addBottle(context, 'Mephiston Red', 'Base', '#962020', {
    status: 'empty',
    quantity: 0,
  });
  const scarlet = await addBottle(context, 'Evil Sunz Scarlet', 'Layer', '#C02020');
  const bone = await addBottle(context, 'Bonewhite', 'Game Color', '#D9CFA3', {
    brand: 'Vallejo',
    code: '72.034',
  });
  const gold = await addBottle(context, 'Retributor Armour', 'Base', '#EDC169', {
    paintType: 'metallic',
    finish: 'metallic',
  });

  return addScheme(context, 'Crimson cloaks', [
    buildLayer('basecoat', 'Cloak', [[darkRed, 1]], { coats: 2, brush: 'Size 2 round' }),
    buildLayer('wash', 'Cloak', [[wash, 1]]),
    buildLayer('layer', 'Cloak', [[red, 1]], { dilution: 'Like skim milk' }),
    buildLayer(
      'highlight',
      'Cloak',
      [
        [scarlet, 1],
        [bone, 3],
      ],
      {
        additives: [{ bottle: null, label: 'Water', parts: 1 }],
        brush: 'Size 0 round',
        technique: 'Upper folds and the hem only.',
        targetDrops: 31,
        lossPercent: 10,
      },
    ),
    buildLayer('basecoat', 'Trim', [[gold, 1]]),
  ]);
}

export async function addGoblinScheme(context: ServiceContext) {
  const darkGreen = await addBottle(context, 'Caliban Green', 'Base', '#203D20');
  const green = await addBottle(context, 'Goblin Green', 'Game Color', '#4D7A33', {
    brand: 'Vallejo',
    code: '72.030',
    quantity: 2,
  });
  const yellow = await addBottle(context, 'Ice Yellow', 'Model Color', '#F5E694', {
    brand: 'Vallejo',
    code: '70.858',
    status: 'wishlist',
    quantity: 0,
  });
  const brown = await addBottle(context, 'Rhinox Hide', 'Base', '#462F30');

  return addScheme(context, 'Marsh skin', [
    buildLayer('basecoat', 'Skin', [[darkGreen, 1]]),
    buildLayer('layer', 'Skin', [[green, 1]], { coats: 2 }),
    buildLayer('highlight', 'Skin', [
      [green, 1],
      [yellow, 4],
    ]),
    buildLayer('basing', 'Base', [[brown, 1]], {
      additives: [{ bottle: null, label: 'Tufts', parts: null }],
    }),
  ]);
}
