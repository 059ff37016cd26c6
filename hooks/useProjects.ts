import { completeNextAction, undoNextAction } from '../services/projects/nextActions';
import {
  createProject,
  deleteProject,
  findProjectOverview,
  listProjects,
  updateProject,
} from '../services/projects/projects';
import { useAction } from './useAction';
import { useServiceQuery } from './useServiceQuery';

export const useProjectsQuery = () => useServiceQuery(['projects', 'list'], listProjects);
export const useProjectQuery = (projectId: string) =>
  useServiceQuery(['projects', 'overview', projectId], context =>
    findProjectOverview(context, projectId),
  );

export const useCreateProject = () => useAction(createProject);
export const useUpdateProject = () => useAction(updateProject);
export const useDeleteProject = () => useAction(deleteProject);
export const useCompleteNextAction = () => useAction(completeNextAction);
export const useUndoNextAction = () => useAction(undoNextAction);
