import { addBottle, addScheme, buildRecipe } from '../../test/builders';
import { addOwnedPhoto } from '../../test/photoBuilders';
import { addMiniature, addProject, countModels, tickStep } from '../../test/projectBuilders';
import { createTestContext, readAllTables, readRows, writeRows } from '../../test/testContext';
import { addTypedStep } from '../brushSteps/typedSteps';
import { deleteScheme } from '../schemes/schemes';
import { updateSettings } from '../settings/settings';
import { deleteMiniature, listMiniatures, updateMiniature } from './miniatures';
import { readProjectDetail } from './projectReads';
import { deleteProject, findProjectOverview, listProjects, updateProject } from './projects';

let context, project, scheme;

const readSummary = async () => (await findProjectOverview(context, project.id)).summary;
const addEntry = (fields = {}) =>
  addMiniature(context, { projectId: project.id, schemeId: scheme.id, ...fields });
const advanceClock = () => jest.advanceTimersByTime(1000);

const storePhoto = (ownerType, owner, kind = 'test') =>
  addOwnedPhoto(context, ownerType, owner, { kind });

beforeEach(async () => {
  context = await createTestContext();
  jest.useFakeTimers();
  const red = await addBottle(context, { swatchHex: '#9A2020' });
  const bone = await addBottle(context, { swatchHex: '#D9CFA3' });
  const unknown = await addBottle(context, { swatchHex: null });
  ({ scheme } = await addScheme(context, [
    buildRecipe([[red, 1]], { area: 'Cloak' }),
    buildRecipe(
      [
        [bone, 3],
        [red, 1],
        [unknown, 1],
      ],
      { title: 'Edges' },
    ),
  ]));
  project = await addProject(context);
});

afterEach(() => jest.useRealTimers());

describe('project fields', () => {
  it.each([
    ['  ', 'Enter a name.'],
    ['x'.repeat(81), 'Use at most 80 characters.'],
  ])('refuses the name %j', async (name, message) => {
    await expect(addProject(context, { name })).rejects.toThrow(message);
  });

  it('accepts a name of 80 emoji', async () => {
    const name = '🎨'.repeat(80);

    expect(await addProject(context, { name })).toMatchObject({ name });
  });

  it('keeps the fields that an update omits', async () => {
    await updateProject(context, { projectId: project.id, fields: { status: 'paused' } });

    expect(await readRows(context, 'projects')).toEqual([{ ...project, status: 'paused' }]);
  });
});

describe('boards', () => {
  it('counts miniatures, units and done models', async () => {
    await addEntry();
    await addEntry({ modelCount: 10, status: 'done' });
    await addEntry({ modelCount: 5 });

    expect((await readSummary()).progress).toEqual({
      miniatureCount: 1,
      unitCount: 2,
      modelCount: 16,
      doneModelCount: 10,
    });
  });

  it('lists a project without miniatures', async () => {
    expect(await listProjects(context)).toMatchObject([
      {
        progress: { miniatureCount: 0, modelCount: 0 },
        nextAction: null,
        coverPhoto: null,
        paintHexes: [],
      },
    ]);
  });

  it('lists the project that was painted last first', async () => {
    const miniature = await addEntry();
    await addProject(context, { name: 'Newer' });
    advanceClock();

    await tickStep(context, miniature, 0);

    expect((await listProjects(context)).map(({ name }) => name)).toEqual([
      'Crimson Watch',
      'Newer',
    ]);
  });

  it('lists only the miniatures of one kind, with their progress', async () => {
    await addEntry({ name: 'Captain' });
    await tickStep(context, await addEntry({ name: 'Guards', modelCount: 5 }), 0);

    expect(await listMiniatures(context, 'unit')).toMatchObject([
      {
        name: 'Guards',
        projectName: 'Crimson Watch',
        progress: { stepCount: 2, doneStepCount: 1 },
      },
    ]);
  });

  it('agrees with the details on linked, frozen, typed and done miniatures', async () => {
    await countModels(context, await addEntry({ modelCount: 5 }), 0, 2);
    await addEntry({ status: 'done' });
    await deleteScheme(context, scheme.id);
    await addTypedStep(context, {
      miniatureId: (await addEntry({ schemeId: null })).id,
      text: 'Glue',
    });
    await addEntry({ schemeId: (await addScheme(context, [buildRecipe()])).scheme.id });

    const { miniatures } = await findProjectOverview(context, project.id);
    const detail = await context.repository.runQuery(store => readProjectDetail(store, project.id));

    expect(miniatures.map(({ nextAction }) => nextAction?.text)).toEqual([
      'Basecoat · Cloak',
      undefined,
      'Glue',
      'Basecoat',
    ]);
    expect(detail.miniatures).toMatchObject(
      miniatures.map(({ progress, nextAction }) => ({ progress, nextAction })),
    );
  });
});

describe('next action of a project', () => {
  it('prefers its own typed text', async () => {
    await addEntry({ nextAction: 'Drill barrels' });
    await updateProject(context, { projectId: project.id, fields: { nextAction: 'Buy bases' } });

    expect((await readSummary()).nextAction.text).toBe('Buy bases');
  });

  it('comes from the unfinished miniature that changed last', async () => {
    const older = await addEntry();
    await addEntry({ nextAction: 'Drill barrels' });
    advanceClock();

    await tickStep(context, older, 0);

    expect((await readSummary()).nextAction.text).toBe('Edges');
  });

  it('passes over miniatures that are done or have nothing to do', async () => {
    await addEntry({ nextAction: 'Drill barrels' });
    await addEntry({ status: 'done', nextAction: 'Photograph' });
    await addEntry({ schemeId: null });

    expect((await readSummary()).nextAction.text).toBe('Drill barrels');
  });
});

describe('cover', () => {
  const chooseCover = photo =>
    writeRows(context, 'projects', [{ ...project, coverPhotoId: photo.id }]);

  it('is the distinct swatches of the project’s paints when there is no photo', async () => {
    await addEntry();
    await addEntry();

    expect((await readSummary()).paintHexes).toEqual(['#9A2020', '#D9CFA3']);
  });

  it('is the newest photo when none is finished', async () => {
    await storePhoto('miniature', await addEntry());
    const newest = await storePhoto('project', project, 'before');

    expect((await readSummary()).coverPhoto.fileUri).toBe(newest.fileUri);
  });

  it('prefers the newest finished photo', async () => {
    await storePhoto('project', project, 'finished');
    const finished = await storePhoto('miniature', await addEntry(), 'finished');
    await storePhoto('project', project, 'test');

    expect((await readSummary()).coverPhoto.fileUri).toBe(finished.fileUri);
  });

  it('prefers the chosen photo to a finished one', async () => {
    const chosen = await storePhoto('project', project, 'before');
    await storePhoto('project', project, 'finished');
    await chooseCover(chosen);

    expect((await readSummary()).coverPhoto).toEqual({
      fileUri: chosen.fileUri,
      caption: '',
      kind: 'before',
    });
  });

  it('leaves with a miniature that moves to another project', async () => {
    const miniature = await addEntry();
    const photo = await storePhoto('miniature', miniature);
    await chooseCover(photo);
    const { id: projectId } = await addProject(context);

    await updateMiniature(context, { miniatureId: miniature.id, fields: { projectId } });

    expect(await listProjects(context)).toMatchObject([
      { id: projectId, coverPhoto: { fileUri: photo.fileUri } },
      { id: project.id, coverPhoto: null },
    ]);
  });
});

describe('deletion', () => {
  const readStorage = async () => ({
    tables: await readAllTables(context),
    files: await context.platform.files.listAllFiles(),
  });

  it('leaves no row and no photo file of a project, and all of the others', async () => {
    await storePhoto('miniature', await addEntry());
    const expected = await readStorage();
    const deleted = await addProject(context);
    const unit = await addEntry({ projectId: deleted.id, modelCount: 5 });
    await tickStep(context, unit, 0);
    await storePhoto('project', deleted);
    const cover = await storePhoto('miniature', unit);
    await writeRows(context, 'projects', [{ ...deleted, coverPhotoId: cover.id }]);
    await writeRows(context, 'checklistTicks', [
      {
        id: 'tick',
        projectId: deleted.id,
        handbookItemId: 'article',
        checkKey: 'check',
        done: true,
      },
    ]);
    await updateSettings(context, { handbookProjectId: deleted.id });

    await deleteProject(context, deleted.id);

    expect(await readStorage()).toEqual(expected);
  });

  it('leaves no row and no photo file of a miniature', async () => {
    const expected = await readStorage();
    const miniature = await addEntry();
    const cover = await storePhoto('miniature', miniature);
    await writeRows(context, 'projects', [{ ...project, coverPhotoId: cover.id }]);

    await deleteMiniature(context, miniature.id);

    expect(await readStorage()).toEqual(expected);
  });
});
