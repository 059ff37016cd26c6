import { readScheme } from '../../documents/schemeImport';
import { type Paint, createBottleFields, getPaintKey } from '../../domain/bottle';
import { getRequired } from '../../domain/collections';
import {
  type PaintLinks,
  type SharedScheme,
  linkPaints,
  listSchemePaints,
} from '../../domain/imports/sharedScheme';
import { replaceIngredients } from '../../domain/mixEdits';
import { mapMixBottles } from '../../domain/recipe';
import { type Scheme, appendNameSuffix } from '../../domain/scheme';
import { ensureBottles } from '../bottles/bottleWrites';
import type { ServiceContext } from '../context';
import { insertScheme } from '../schemes/schemeWrites';
import { pickCsvFile } from './pickCsvFile';

export interface SchemeImport {
  scheme: SharedScheme;
  links: PaintLinks;
}

/** Proposes an import, and writes nothing. Returns null if the picker is cancelled. */
export async function pickSchemeFile({
  repository,
  platform,
}: ServiceContext): Promise<SchemeImport | null> {
  const file = await pickCsvFile(platform);
  if (!file) {
    return null;
  }
  const scheme = readScheme(file.bytes);
  return repository.runQuery(async store => {
    const isNameTaken = (await store.schemes.countRows({ name: scheme.name })) > 0;
    return {
      scheme: isNameTaken ? { ...scheme, name: appendNameSuffix(scheme.name, 'imported') } : scheme,
      links: linkPaints(listSchemePaints(scheme), await store.bottles.findMany()),
    };
  });
}

/** Always creates a scheme. Paints without a link are added to the wishlist. */
export function importScheme(
  { repository }: ServiceContext,
  { scheme, links }: SchemeImport,
): Promise<Scheme> {
  return repository.runTransaction(async store => {
    const unlinkedPaints = listSchemePaints(scheme).filter(paint => !links.has(getPaintKey(paint)));
    const { bottlesByPaintKey } = await ensureBottles(
      store,
      unlinkedPaints.map(paint => createBottleFields(paint, 'wishlist')),
    );
    const getBottle = (paint: Paint) =>
      links.get(getPaintKey(paint)) ?? getRequired(bottlesByPaintKey, getPaintKey(paint));
    const recipes = scheme.recipes.map(recipe => {
      const mix = mapMixBottles(recipe, getBottle);
      // This merges the rows of paints that are linked to the same bottle.
      return { ...recipe, ...replaceIngredients(mix, mix.ingredients) };
    });
    return insertScheme(store, scheme, recipes);
  });
}
