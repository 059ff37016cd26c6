import { getIds } from '../../domain/collections';
import { createId } from '../../domain/ids';
import { type Project, type ProjectFields, projectFieldsSchema } from '../../domain/project';
import type { MiniatureSummary, ProjectSummary } from '../../domain/projectSummaries';
import { createTimestamps, getTimestamp } from '../../domain/time';
import { parseInput } from '../../domain/validation';
import type { ServiceContext } from '../context';
import { deleteOwnedPhotoRows, removePhotoFiles } from '../photos/photoFiles';
import { readProjectSummary } from './projectReads';

export interface ProjectOverview {
  project: Project;
  summary: ProjectSummary;
  miniatures: MiniatureSummary[];
  /** The photos of the project and of its miniatures. */
  photoCount: number;
}

/** Most recently worked on first. */
export function listProjects({ repository }: ServiceContext): Promise<ProjectSummary[]> {
  return repository.runQuery(store => store.projectQueries.listProjectSummaries());
}

export function findProjectOverview(
  { repository }: ServiceContext,
  projectId: string,
): Promise<ProjectOverview | null> {
  return repository.runQuery(async store => {
    const project = await store.projects.findById(projectId);
    if (!project) {
      return null;
    }
    const miniatures = await store.projectQueries.listMiniatureSummaries({ projectId });
    return {
      project,
      summary: await readProjectSummary(store, projectId),
      miniatures,
      photoCount: await store.photos.countRows({ ownerId: [projectId, ...getIds(miniatures)] }),
    };
  });
}

export function createProject(
  { repository }: ServiceContext,
  fields: ProjectFields,
): Promise<Project> {
  return repository.runTransaction(async store => {
    const project = {
      ...parseInput(projectFieldsSchema, fields),
      id: createId(),
      coverPhotoId: null,
      ...createTimestamps(),
    };
    await store.projects.upsertMany([project]);
    return project;
  });
}

export function updateProject(
  { repository }: ServiceContext,
  { projectId, fields }: { projectId: string; fields: Partial<ProjectFields> },
): Promise<void> {
  return repository.runTransaction(async store => {
    const project = await store.projects.getById(projectId);
    const validFields = parseInput(projectFieldsSchema, { ...project, ...fields });
    await store.projects.upsertMany([{ ...project, ...validFields, updatedAt: getTimestamp() }]);
  });
}

/** Also deletes its miniatures, their steps, their photos and its own, and its Handbook ticks. */
export async function deleteProject(
  { repository, platform }: ServiceContext,
  projectId: string,
): Promise<void> {
  const deletedPhotos = await repository.runTransaction(async store => {
    const miniatures = await store.miniatures.findMany({ projectId });
    const photos = await deleteOwnedPhotoRows(store, [projectId, ...getIds(miniatures)]);
    await store.projects.deleteMany({ id: projectId });
    return photos;
  });
  await removePhotoFiles(platform.files, deletedPhotos);
}
