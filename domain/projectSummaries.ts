import type { Miniature, MiniatureProgress } from './miniature';
import type { NextAction } from './nextAction';
import type { Photo } from './photo';
import type { Project, ProjectProgress } from './project';

export interface MiniatureSummary extends Pick<
  Miniature,
  'id' | 'projectId' | 'name' | 'kind' | 'modelCount' | 'status'
> {
  projectName: string;
  progress: MiniatureProgress;
  nextAction: NextAction | null;
}

export interface ProjectSummary extends Pick<Project, 'id' | 'name' | 'status'> {
  progress: ProjectProgress;
  nextAction: NextAction | null;
  /** The most recently changed miniature that is unfinished and has a next action. */
  activeMiniature: MiniatureSummary | null;
  /** The chosen photo, or else the newest finished one, or else the newest of any kind. */
  coverPhoto: Pick<Photo, 'fileUri' | 'caption' | 'kind'> | null;
  /** The swatches of the first bottles in the project's schemes. Empty if there is a cover photo. */
  paintHexes: string[];
}

/** The name of the miniature that the project's next action comes from, if it comes from one. */
export function getNextActionOwnerName(project: ProjectSummary): string | undefined {
  return project.nextAction?.source === 'project' ? undefined : project.activeMiniature?.name;
}
