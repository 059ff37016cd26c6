import { addTypedStep } from '../services/brushSteps/typedSteps';
import { setDeskStep } from '../services/brushSteps/stepProgress';
import { setCoverPhoto } from '../services/photos/photos';
import { updateSettings } from '../services/settings/settings';
import { addBottle, addScheme, buildRecipe } from './builders';
import { addOwnedPhoto } from './photoBuilders';
import { addMiniature, addProject, countModels, readSteps, tickStep } from './projectBuilders';
import { JPEG_BYTES } from './scriptedPickers';
import { createTestContext, writeRows } from './testContext';

/** The caption is part of the file, so that every photo has different bytes. */
function addCaptionedPhoto(context, ownerType, owner, kind, caption) {
  const content = Buffer.concat([JPEG_BYTES, Buffer.from(caption)]);
  return addOwnedPhoto(context, ownerType, owner, { content, kind, caption });
}

async function addSchemes(context) {
  const red = await addBottle(context, { name: 'Khorne Red', notes: 'Shake "well",\nthen stir.' });
  const bone = await addBottle(context, {
    brand: 'Vallejo',
    name: 'Blanco hueso ñ 骨',
    code: '72.034',
    swatchHex: '#D9CFA3',
    status: 'low',
  });
  const medium = await addBottle(context, {
    name: 'Lahmian Medium',
    paintType: 'technical',
    swatchHex: null,
    status: 'empty',
    quantity: 0,
  });
  const highlight = buildRecipe(
    [
      [red, 1.25],
      [bone, 3],
    ],
    {
      type: 'highlight',
      technique: 'Upper folds only 🖌️',
      targetDrops: 30,
      lossPercent: 12.5,
      additives: [
        { bottle: medium, label: '', parts: 1 },
        { bottle: null, label: 'Water', parts: null },
      ],
    },
  );
  const recipes = [highlight, buildRecipe([[red, 1]], { area: 'Cloak' }), buildRecipe([[bone, 1]])];
  const detail = await addScheme(context, recipes);
  await addScheme(context, [buildRecipe([], { type: 'basing' })], { name: 'Marsh bases' });
  return detail;
}

/** A small library with rows in every table, every kind of step and every kind of photo owner. */
export async function createFilledContext(platform?) {
  const context = await createTestContext(platform);
  const { scheme, layers } = await addSchemes(context);
  const project = await addProject(context, { nextAction: 'Buy tufts', notes: '=SUM(A1) <b>' });
  await addProject(context, { name: 'Marsh Goblins', status: 'paused' });

  const unit = await addMiniature(context, {
    projectId: project.id,
    schemeId: scheme.id,
    modelCount: 10,
  });
  await addTypedStep(context, { miniatureId: unit.id, text: 'Glue the shields' });
  await tickStep(context, unit, 0);
  await countModels(context, unit, 1, 6);
  const steps = await readSteps(context, unit);
  await setDeskStep(context, { miniatureId: unit.id, deskStepId: steps[1].id });

  const cover = await addCaptionedPhoto(context, 'miniature', unit, 'finished', 'Front rank');
  await addCaptionedPhoto(context, 'project', project, 'reference', 'Box art');
  await addCaptionedPhoto(context, 'layer', layers[0], 'test', 'On a spare shield');
  await setCoverPhoto(context, { projectId: project.id, photoId: cover.id });

  await writeRows(context, 'checklistTicks', [
    { id: 'tick', projectId: project.id, handbookItemId: 'article', checkKey: 'check', done: true },
  ]);
  await updateSettings(context, {
    defaultLossPercent: 7.5,
    dropLabel: 'dabs',
    handbookProjectId: project.id,
  });
  return context;
}
