import { type Bottle, type Paint, getPaintKey } from '../../domain/bottle';
import type { ChecklistTick } from '../../domain/checklistTick';
import { indexById, uniqueBy } from '../../domain/collections';
import type { MiniatureDetail } from '../../domain/miniatureDetail';
import type { NextAction } from '../../domain/nextAction';
import type { Project, ProjectProgress } from '../../domain/project';
import { type RecipeBottle, listMixBottles } from '../../domain/recipe';
import { formatEnumLabel } from '../../domain/text';
import { type PhotosByOwner, createSchemeCard } from './cardContents';
import type { PaintCard } from './paintCard';
import type { DocumentPhoto } from './photoSection';

export interface PaintShortage {
  paint: Paint;
  statusLabel: string;
}

export interface ProjectBrief {
  project: Project;
  progress: ProjectProgress;
  nextAction: NextAction | null;
  miniatures: MiniatureDetail[];
  /** Of the project and its miniatures. A layer's photos are on its scheme's card. */
  photos: DocumentPhoto[];
  shortages: PaintShortage[];
  ticks: ChecklistTick[];
  cards: PaintCard[];
}

/** The bottles in the miniatures' schemes, and those that remain only in frozen steps. */
export function listUsedBottles(miniatures: readonly MiniatureDetail[]): RecipeBottle[] {
  return listMixBottles<RecipeBottle>(
    miniatures.flatMap(({ layers, steps }) => [
      ...layers,
      ...steps.flatMap(step => step.frozenRecipe ?? []),
    ]),
  );
}

export function listShortages(
  usedBottles: readonly RecipeBottle[],
  inventory: readonly Bottle[],
): PaintShortage[] {
  const bottlesById = indexById(inventory);
  const bottlesByPaintKey = new Map(inventory.map(bottle => [getPaintKey(bottle), bottle]));
  const shortages = usedBottles.flatMap((usedBottle): PaintShortage[] => {
    // A frozen step's bottle may have been deleted, and then added again under a new id.
    const bottle = bottlesById.get(usedBottle.id) ?? bottlesByPaintKey.get(getPaintKey(usedBottle));
    if (!bottle) {
      return [{ paint: usedBottle, statusLabel: 'Not in inventory' }];
    }
    return bottle.status === 'owned'
      ? []
      : [{ paint: bottle, statusLabel: formatEnumLabel(bottle.status) }];
  });
  return uniqueBy(shortages, ({ paint }) => getPaintKey(paint));
}

export function listProjectPhotos(
  { project, miniatures }: Pick<ProjectBrief, 'project' | 'miniatures'>,
  photosByOwner: PhotosByOwner,
): DocumentPhoto[] {
  const owners = [{ id: project.id, name: '' }, ...miniatures.map(({ miniature }) => miniature)];
  return owners.flatMap(({ id, name }) =>
    (photosByOwner.get(id) ?? []).map(photo => ({ ...photo, subject: name })),
  );
}

/** One card for each scheme, in order of first use. */
export function createSchemeCards(
  miniatures: readonly MiniatureDetail[],
  photosByOwner: PhotosByOwner,
): PaintCard[] {
  return uniqueBy(miniatures, ({ scheme }) => scheme?.id).flatMap(({ scheme, layers }) =>
    scheme ? [createSchemeCard(scheme, layers, photosByOwner)] : [],
  );
}
