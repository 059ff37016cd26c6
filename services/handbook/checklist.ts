import type { ChecklistTick } from '../../domain/checklistTick';
import { createId } from '../../domain/ids';
import type { Project } from '../../domain/project';
import { SETTINGS_ID } from '../../domain/settings';
import type { ServiceContext } from '../context';

export interface Checklist {
  /** The project chosen in the Handbook, if any. */
  project: Project | null;
  ticks: ChecklistTick[];
  hasProjects: boolean;
}

export function getChecklist({ repository }: ServiceContext): Promise<Checklist> {
  return repository.runQuery(async store => {
    const { handbookProjectId: projectId } = await store.settings.getById(SETTINGS_ID);
    if (projectId === null) {
      return { project: null, ticks: [], hasProjects: (await store.projects.countRows()) > 0 };
    }
    return {
      project: await store.projects.getById(projectId),
      ticks: await store.checklistTicks.findMany({ projectId }),
      hasProjects: true,
    };
  });
}

export function saveTick(
  { repository }: ServiceContext,
  { done, ...check }: Omit<ChecklistTick, 'id'>,
): Promise<void> {
  return repository.runTransaction(async store => {
    const [previous] = await store.checklistTicks.findMany(check);
    await store.checklistTicks.upsertMany([{ ...check, done, id: previous?.id ?? createId() }]);
  });
}
