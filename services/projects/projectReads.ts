import { createStepDetail } from '../../domain/brushStep';
import { getIds, getRequired, groupBy } from '../../domain/collections';
import type { Miniature } from '../../domain/miniature';
import { type MiniatureDetail, createMiniatureDetail } from '../../domain/miniatureDetail';
import type { Project } from '../../domain/project';
import type { ProjectSummary } from '../../domain/projectSummaries';
import type { StoreReader } from '../../storage/repository';
import { readLayerRecipes } from '../schemes/layerRecipes';

interface ProjectDetail extends Pick<ProjectSummary, 'progress' | 'nextAction'> {
  project: Project;
  miniatures: MiniatureDetail[];
}

/** Returns details by miniature id, in the given order, with a fixed number of statements. */
async function readMiniatureDetails(
  store: StoreReader,
  project: Project,
  miniatures: readonly Miniature[],
): Promise<Map<string, MiniatureDetail>> {
  const schemeIds = miniatures.flatMap(miniature => miniature.schemeId ?? []);
  const schemes = await store.schemes.findMany({ id: schemeIds });
  const layersByScheme = groupBy(
    await readLayerRecipes(store, { schemeId: schemeIds }),
    (layer): string | null => layer.schemeId,
  );
  const stepsByMiniature = groupBy(
    await store.brushSteps.findMany({ miniatureId: getIds(miniatures) }),
    step => step.miniatureId,
  );

  return new Map(
    miniatures.map(miniature => {
      const scheme = schemes.find(({ id }) => id === miniature.schemeId) ?? null;
      const layers = layersByScheme.get(miniature.schemeId) ?? [];
      const steps = (stepsByMiniature.get(miniature.id) ?? []).map(step =>
        createStepDetail(step, layers.find(({ id }) => id === step.layerId) ?? null),
      );
      return [miniature.id, createMiniatureDetail({ miniature, project, scheme, layers, steps })];
    }),
  );
}

/** Throws if there is no such miniature. */
export async function readMiniatureDetail(
  store: StoreReader,
  miniatureId: string,
): Promise<MiniatureDetail> {
  const miniature = await store.miniatures.getById(miniatureId);
  const project = await store.projects.getById(miniature.projectId);
  return getRequired(await readMiniatureDetails(store, project, [miniature]), miniatureId);
}

/** Throws if there is no such project. */
export async function readProjectSummary(
  store: StoreReader,
  projectId: string,
): Promise<ProjectSummary> {
  const [summary] = await store.projectQueries.listProjectSummaries(projectId);
  if (!summary) {
    throw new Error(`Table projects has no row with id ${projectId}`);
  }
  return summary;
}

/** Throws if there is no such project. */
export async function readProjectDetail(
  store: StoreReader,
  projectId: string,
): Promise<ProjectDetail> {
  const project = await store.projects.getById(projectId);
  const { progress, nextAction } = await readProjectSummary(store, projectId);
  const miniatures = await store.miniatures.findMany({ projectId });
  const details = await readMiniatureDetails(store, project, miniatures);
  return { project, progress, nextAction, miniatures: [...details.values()] };
}
