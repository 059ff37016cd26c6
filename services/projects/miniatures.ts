import { getIds } from '../../domain/collections';
import {
  type Miniature,
  type MiniatureFields,
  type MiniatureKind,
  miniatureFieldsSchema,
} from '../../domain/miniature';
import type { MiniatureDetail } from '../../domain/miniatureDetail';
import type { MiniatureSummary } from '../../domain/projectSummaries';
import { parseInput } from '../../domain/validation';
import type { Store } from '../../storage/repository';
import type { ServiceContext } from '../context';
import { deleteOwnedPhotoRows, removePhotoFiles } from '../photos/photoFiles';
import { editMiniature, insertMiniature } from './miniatureWrites';
import { readMiniatureDetail } from './projectReads';

export function listMiniatures(
  { repository }: ServiceContext,
  kind: MiniatureKind,
): Promise<MiniatureSummary[]> {
  return repository.runQuery(store => store.projectQueries.listMiniatureSummaries({ kind }));
}

export function findMiniatureDetail(
  { repository }: ServiceContext,
  miniatureId: string,
): Promise<MiniatureDetail | null> {
  return repository.runQuery(async store => {
    const miniature = await store.miniatures.findById(miniatureId);
    return miniature && readMiniatureDetail(store, miniatureId);
  });
}

export function createMiniature(
  { repository }: ServiceContext,
  { fields, schemeId = null }: { fields: MiniatureFields; schemeId?: string | null },
): Promise<Miniature> {
  return repository.runTransaction(store => insertMiniature(store, fields, schemeId));
}

async function clearCoverUsingMiniature(store: Store, miniatureId: string): Promise<void> {
  const photos = await store.photos.findMany({ ownerId: miniatureId });
  const projects = await store.projects.findMany({ coverPhotoId: getIds(photos) });
  await store.projects.upsertMany(projects.map(project => ({ ...project, coverPhotoId: null })));
}

/** A different `fields.projectId` moves the miniature, with its steps and photos. */
export function updateMiniature(
  { repository }: ServiceContext,
  { miniatureId, fields }: { miniatureId: string; fields: Partial<MiniatureFields> },
): Promise<void> {
  return repository.runTransaction(async store => {
    const miniature = await store.miniatures.getById(miniatureId);
    const validFields = parseInput(miniatureFieldsSchema, { ...miniature, ...fields });
    await editMiniature(store, miniatureId, () => ({ fields: validFields }));
    if (validFields.projectId !== miniature.projectId) {
      await clearCoverUsingMiniature(store, miniatureId);
    }
  });
}

/** Replaces the linked steps with those of the new scheme. Frozen and typed steps stay. */
export function assignScheme(
  { repository }: ServiceContext,
  { miniatureId, schemeId }: { miniatureId: string; schemeId: string | null },
): Promise<void> {
  return repository.runTransaction(async store => {
    await editMiniature(store, miniatureId, () => ({ fields: { schemeId, deskStepId: null } }));
  });
}

/** Also deletes its steps and photos. */
export async function deleteMiniature(
  { repository, platform }: ServiceContext,
  miniatureId: string,
): Promise<void> {
  const deletedPhotos = await repository.runTransaction(async store => {
    const photos = await deleteOwnedPhotoRows(store, [miniatureId]);
    await store.miniatures.deleteMany({ id: miniatureId });
    return photos;
  });
  await removePhotoFiles(platform.files, deletedPhotos);
}
