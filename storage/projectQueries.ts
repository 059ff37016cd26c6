import type { Miniature } from '../domain/miniature';
import type { MiniatureSummary, ProjectSummary } from '../domain/projectSummaries';

export interface ProjectQueries {
  /** Most recently worked on first. With `projectId`, only that project. */
  listProjectSummaries(projectId?: string): Promise<ProjectSummary[]>;
  /** In order of creation. */
  listMiniatureSummaries(
    filter: Pick<Miniature, 'projectId'> | Pick<Miniature, 'kind'>,
  ): Promise<MiniatureSummary[]>;
}
