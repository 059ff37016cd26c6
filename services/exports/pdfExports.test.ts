import { ESTIMATE_CAVEAT } from '../../domain/mixing';
import { formatDate } from '../../domain/time';
import { addBottle, addScheme, buildRecipe } from '../../test/builders';
import { addOwnedPhoto } from '../../test/photoBuilders';
import {
  addMiniature,
  addProject,
  countModels,
  readSteps,
  tickStep,
} from '../../test/projectBuilders';
import { getRenderedHtml, getRenderedText } from '../../test/renderedPdf';
import { createTestContext } from '../../test/testContext';
import { deleteBottle } from '../bottles/bottles';
import { addTypedStep } from '../brushSteps/typedSteps';
import { saveTick } from '../handbook/checklist';
import { updateSettings } from '../settings/settings';
import { exportPaintCard, exportPaintedCard, exportProjectBrief } from './pdfExports';

let context, black, white, scheme, layers, project, unit;

async function exportText(exportPdf, { id }) {
  await exportPdf(context, id);
  return getRenderedText(context);
}

beforeEach(async () => {
  context = await createTestContext();
  black = await addBottle(context, { name: 'Soot', code: '21-25', swatchHex: '#000000' });
  white = await addBottle(context, { name: 'Chalk', swatchHex: '#FFFFFF', status: 'low' });
  ({ scheme, layers } = await addScheme(context, [
    buildRecipe([[black, 1]], { area: 'Cloak', coats: 2, brush: 'Size 2' }),
    buildRecipe(
      [
        [black, 1],
        [white, 3],
      ],
      {
        type: 'highlight',
        title: 'Folds',
        area: 'Cloak',
        dilution: 'Like milk',
        technique: 'Upper third only.',
        targetDrops: 9,
        lossPercent: 10,
        additives: [{ bottle: null, label: 'Water', parts: 1 }],
      },
    ),
    buildRecipe([], { type: 'basing', additives: [{ bottle: null, label: 'Sand', parts: null }] }),
  ]));
  project = await addProject(context, { status: 'in_progress', notes: 'For the spring campaign.' });
  unit = await addMiniature(context, {
    projectId: project.id,
    schemeId: scheme.id,
    modelCount: 10,
  });
});

describe('exportPaintCard', () => {
  const exportCardText = () => exportText(exportPaintCard, scheme);

  it.each([
    [
      'each paint with its color and origin',
      'Paints to pull Soot Black Citadel · Base · 21-25 Chalk White',
    ],
    ['additives without a bottle', 'Also needed: Water · Sand'],
    ['a step with one paint', '1 Basecoat · Cloak 2 coats · Size 2 Soot Estimate #000000 Black'],
    ['the type and area of a titled step', '2 Folds Highlight · Cloak'],
    [
      'parts and drops beside names',
      '1 part Soot 2 drops 3 parts Chalk 6 drops 1 part Water 2 drops',
    ],
    ['the batch', 'Total 10 drops, with 10% for loss'],
    ['notes', 'Dilution: Like milk Upper third only.'],
    ['a step without paint', '3 Basing 1 coat Sand as needed No estimate'],
    ['the caveat', ESTIMATE_CAVEAT],
  ])('prints %s', async (_subject, expectedText) => {
    expect(await exportCardText()).toContain(expectedText);
  });

  it('uses the drop label from the settings', async () => {
    await updateSettings(context, { dropLabel: 'Tropfen' });

    expect((await exportCardText()).match(/Tropfen|drops/g)).toEqual(Array(4).fill('Tropfen'));
  });

  it('labels a layer’s photo with its step', async () => {
    await addOwnedPhoto(context, 'layer', layers[1], { caption: 'On a spoon' });

    expect(await exportCardText()).toContain('Step 2: Folds On a spoon');
  });

  it('says that an empty scheme has no steps', async () => {
    ({ scheme } = await addScheme(context));

    expect(await exportCardText()).toContain('No steps yet.');
  });

  it('has a policy that allows only inline styles and embedded data', async () => {
    await exportPaintCard(context, scheme.id);

    expect(getRenderedHtml(context)).toContain(
      `"default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:"`,
    );
  });
});

describe('exportPaintedCard', () => {
  const exportCardText = () => exportText(exportPaintedCard, unit);

  it('prints a frozen recipe after its bottle is deleted', async () => {
    await tickStep(context, unit, 1);
    await deleteBottle(context, { bottleId: white.id });

    expect(await exportCardText()).toContain('3 parts Chalk 6 drops');
  });

  it('dates a ticked step', async () => {
    await tickStep(context, unit, 0);
    const [{ doneAt }] = await readSteps(context, unit);

    expect(await exportCardText()).toContain(`Painted ${formatDate(doneAt)}`);
  });

  it('counts the models of a started step', async () => {
    await countModels(context, unit, 0, 6);

    expect(await exportCardText()).toContain('6 of 10 models since');
  });

  it('omits steps that have not been started', async () => {
    await tickStep(context, unit, 0);

    expect(await exportCardText()).not.toContain('Folds');
  });

  it('prints a ticked typed step', async () => {
    await addTypedStep(context, { miniatureId: unit.id, text: 'Freehand the banner' });
    await tickStep(context, unit, 3);

    expect(await exportCardText()).toContain('1 Freehand the banner Done');
  });
});

describe('exportProjectBrief', () => {
  const exportBriefText = () => exportText(exportProjectBrief, project);
  const exportShortageText = async () =>
    /Low or missing paints (.*) Handbook/.exec(await exportBriefText())[1];

  it('prints the status, progress and notes', async () => {
    expect(await exportBriefText()).toContain(
      'Crimson Watch In progress · 1 unit · 0 of 10 models done For the spring campaign.',
    );
  });

  it('names the miniature that the project’s next action belongs to', async () => {
    expect(await exportBriefText()).toContain('Next action Basecoat · Cloak Gate Wardens');
  });

  it('prints each miniature’s progress and next action', async () => {
    await tickStep(context, unit, 0);

    expect(await exportBriefText()).toContain('Unprimed 1 of 3 steps Next action Folds');
  });

  it('lists only the low paints that the project uses', async () => {
    await addBottle(context, { name: 'Unused', status: 'empty' });

    expect(await exportShortageText()).toBe('Chalk White Low Citadel · Base');
  });

  describe('after a painted bottle is deleted', () => {
    beforeEach(async () => {
      await tickStep(context, unit, 0);
      await deleteBottle(context, { bottleId: black.id });
    });

    it('lists the paint as missing', async () => {
      expect(await exportShortageText()).toContain('Soot Black Not in inventory');
    });

    it('does not list the paint once it is added again', async () => {
      await addBottle(context, { name: 'Soot' });

      expect(await exportShortageText()).not.toContain('Soot');
    });

    it('notes that the miniature differs from the scheme’s card', async () => {
      expect(await exportBriefText()).toContain('1 step used an earlier recipe');
    });
  });

  it('prints the Handbook progress of each stage', async () => {
    const check = { handbookItemId: 'test-model', checkKey: 'time-noted' };
    await saveTick(context, { ...check, projectId: project.id, done: true });

    expect(await exportBriefText()).toMatch(/Scheme 1 of \d+ checks Paint 0 of/);
  });

  it('orders photos by kind', async () => {
    await addOwnedPhoto(context, 'project', project, { kind: 'finished', caption: 'Parade' });
    await addOwnedPhoto(context, 'miniature', unit, { kind: 'before', caption: 'Bare' });

    expect(await exportBriefText()).toMatch(
      /Photos Before .* Gate Wardens Bare Finished .* Parade/,
    );
  });

  it('has one card for a scheme that two miniatures share', async () => {
    await addMiniature(context, { projectId: project.id, schemeId: scheme.id });

    expect((await exportBriefText()).match(/Paints to pull/g)).toHaveLength(1);
  });

  it('keeps markup in the painter’s text as text', async () => {
    const text = '<marquee>"Red" & gold';
    const bottle = await addBottle(context, { name: text, brand: text, range: text, code: text });
    const recipe = buildRecipe([[bottle, 1]], { title: text, area: text, technique: text });
    ({ scheme } = await addScheme(context, [recipe], { name: text, description: text }));
    project = await addProject(context, { name: text, notes: text, nextAction: text });
    await addMiniature(context, { projectId: project.id, schemeId: scheme.id, name: text });
    await addOwnedPhoto(context, 'project', project, { caption: text });

    expect(await exportBriefText()).toContain(text);
    expect(getRenderedHtml(context)).not.toContain('<marquee');
  });
});
