import { getIds } from '../../domain/collections';
import type { LayerRecipe } from '../../domain/recipe';
import {
  type Scheme,
  type SchemeFields,
  type SchemeSummary,
  appendNameSuffix,
  schemeFieldsSchema,
} from '../../domain/scheme';
import { getTimestamp } from '../../domain/time';
import { parseInput } from '../../domain/validation';
import type { ServiceContext } from '../context';
import { removePhotoFiles } from '../photos/photoFiles';
import { readLayerRecipes } from './layerRecipes';
import { deleteLayerRows, insertScheme } from './schemeWrites';

export interface SchemeDetail {
  scheme: Scheme;
  layers: LayerRecipe[];
  miniatureCount: number;
}

export function listSchemes({ repository }: ServiceContext): Promise<SchemeSummary[]> {
  return repository.runQuery(store => store.schemeQueries.listSummaries());
}

export function findSchemeDetail(
  { repository }: ServiceContext,
  schemeId: string,
): Promise<SchemeDetail | null> {
  return repository.runQuery(async store => {
    const scheme = await store.schemes.findById(schemeId);
    return (
      scheme && {
        scheme,
        layers: await readLayerRecipes(store, { schemeId }),
        miniatureCount: await store.miniatures.countRows({ schemeId }),
      }
    );
  });
}

export function createScheme(
  { repository }: ServiceContext,
  fields: SchemeFields,
): Promise<Scheme> {
  return repository.runTransaction(store => insertScheme(store, fields, []));
}

export function updateScheme(
  { repository }: ServiceContext,
  { schemeId, fields }: { schemeId: string; fields: SchemeFields },
): Promise<void> {
  return repository.runTransaction(async store => {
    const scheme = await store.schemes.getById(schemeId);
    await store.schemes.upsertMany([
      { ...scheme, ...parseInput(schemeFieldsSchema, fields), updatedAt: getTimestamp() },
    ]);
  });
}

/** Copies layers, rows and saved scaling; not photos or assignments. */
export function duplicateScheme({ repository }: ServiceContext, schemeId: string): Promise<Scheme> {
  return repository.runTransaction(async store => {
    const { name, description } = await store.schemes.getById(schemeId);
    const layers = await readLayerRecipes(store, { schemeId });
    return insertScheme(store, { name: appendNameSuffix(name, 'copy'), description }, layers);
  });
}

/** Its miniatures lose the link, and keep their frozen and typed steps. */
export async function deleteScheme(
  { repository, platform }: ServiceContext,
  schemeId: string,
): Promise<void> {
  const deletedPhotos = await repository.runTransaction(async store => {
    const layers = await store.layers.findMany({ schemeId });
    const photos = await deleteLayerRows(store, schemeId, getIds(layers));
    await store.schemes.deleteMany({ id: schemeId });
    return photos;
  });
  await removePhotoFiles(platform.files, deletedPhotos);
}
