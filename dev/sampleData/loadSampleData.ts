import { loadCatalog } from '../../domain/catalog/catalog';
import type { MiniatureFields } from '../../domain/miniature';
import type { PhotoFields } from '../../domain/photo';
import type { Platform } from '../../platform/ports';
import { addPaints } from '../../services/bottles/bottles';
import { setStepProgress } from '../../services/brushSteps/stepProgress';
import type { ServiceContext } from '../../services/context';
import { addPhoto } from '../../services/photos/photos';
import { createMiniature, findMiniatureDetail } from '../../services/projects/miniatures';
import { createProject } from '../../services/projects/projects';
import { openServiceContext } from '../../services/startup';
import { writeFile } from '../platform/opfs';
import { drawPhoto } from './drawPhoto';
import { addCrimsonScheme, addGoblinScheme } from './sampleSchemes';

interface SampleMiniature extends Omit<MiniatureFields, 'kind' | 'nextAction'> {
  schemeId: string;
  doneStepCount: number;
}

async function addMiniature(
  context: ServiceContext,
  { schemeId, doneStepCount, ...fields }: SampleMiniature,
): Promise<string> {
  const kind = fields.modelCount > 1 ? 'unit' : 'miniature';
  const { id: miniatureId } = await createMiniature(context, {
    fields: { ...fields, kind, nextAction: null },
    schemeId,
  });
  const steps = (await findMiniatureDetail(context, miniatureId))?.steps ?? [];
  for (const step of steps.slice(0, doneStepCount)) {
    await setStepProgress(context, { miniatureId, stepId: step.id, modelsDone: fields.modelCount });
  }
  return miniatureId;
}

async function addMiniaturePhoto(
  context: ServiceContext,
  ownerId: string,
  image: Blob,
  fields: PhotoFields,
) {
  const path = `${context.platform.files.cacheDirectory}/sample.jpg`;
  await writeFile(path, image);
  await addPhoto(context, {
    owner: { ownerType: 'miniature', ownerId },
    pickedPhoto: { path, extension: 'jpg', previewUri: path },
    fields,
  });
  await context.platform.files.removePath(path);
}

async function addGoblinProject(context: ServiceContext) {
  const scheme = await addGoblinScheme(context);
  const project = await createProject(context, {
    name: 'Marsh Goblins',
    status: 'paused',
    notes: '',
    nextAction: null,
  });
  const ids = { projectId: project.id, schemeId: scheme.id };
  await addMiniature(context, {
    ...ids,
    name: 'Reed Stalkers',
    modelCount: 20,
    status: 'painting',
    doneStepCount: 1,
  });
  const chiefId = await addMiniature(context, {
    ...ids,
    name: 'Bog Chief',
    modelCount: 1,
    status: 'done',
    doneStepCount: 4,
  });
  await addMiniaturePhoto(context, chiefId, await drawPhoto('#9A9A9A', '#B5B5B5'), {
    kind: 'before',
    caption: 'Primed gray',
  });
  await addMiniaturePhoto(context, chiefId, await drawPhoto('#3F6B2E', '#B98A3E'), {
    kind: 'finished',
    caption: 'Front, in daylight',
  });
}

async function addCrimsonProject(context: ServiceContext) {
  const scheme = await addCrimsonScheme(context);
  const project = await createProject(context, {
    name: 'Crimson Watch',
    status: 'in_progress',
    notes: 'City guard for the spring campaign.',
    nextAction: null,
  });
  const ids = { projectId: project.id, schemeId: scheme.id };
  await addMiniature(context, {
    ...ids,
    name: 'Captain Orla',
    modelCount: 1,
    status: 'done',
    doneStepCount: 5,
  });
  await addMiniature(context, {
    ...ids,
    name: 'Wall Archers',
    modelCount: 8,
    status: 'done',
    doneStepCount: 5,
  });
  await addMiniature(context, {
    ...ids,
    name: 'Outriders',
    modelCount: 4,
    status: 'primed',
    doneStepCount: 0,
  });
  await addMiniature(context, {
    ...ids,
    name: 'Gate Wardens',
    modelCount: 10,
    status: 'painting',
    doneStepCount: 3,
  });
}

/** Replaces everything in the preview's storage with a small library. */
export async function loadSampleData(platform: Platform): Promise<void> {
  for (const name of await platform.databases.listDatabases()) {
    await platform.databases.removeDatabase(name);
  }
  const context = await openServiceContext(platform);
  await addGoblinProject(context);
  await addCrimsonProject(context);
  const catalog = await loadCatalog();
  const paints = catalog.filter(
    paint => paint.brand === 'Citadel' && ['Base', 'Shade'].includes(paint.range),
  );
  await addPaints(context, { paints, status: 'owned' });
  await context.repository.close();
}
