import { sql } from 'kysely';
import { getProjectNextAction } from '../../domain/nextAction';
import type { Project, ProjectProgress } from '../../domain/project';
import type { MiniatureSummary, ProjectSummary } from '../../domain/projectSummaries';
import type { ProjectQueries } from '../projectQueries';
import { type Database, toSqlList } from './database';
import { selectMiniatureSummaries } from './miniatureSummaries';

const MAX_COVER_PAINT_COUNT = 7;

// These subqueries are correlated with the current row of `projects`.

const ACTIVE_MINIATURE_ID = `
  SELECT id FROM miniatures AS candidate
  WHERE projectId = projects.id AND status <> 'done' AND (
    nextAction IS NOT NULL
    OR EXISTS (SELECT 1 FROM brushSteps WHERE miniatureId = candidate.id AND NOT done)
  )
  ORDER BY updatedAt DESC, id DESC LIMIT 1`;

const DEFAULT_COVER_PHOTO_ID = `
  SELECT id FROM photos
  WHERE ownerId IN (
    SELECT id FROM miniatures WHERE projectId = projects.id UNION ALL SELECT projects.id
  )
  ORDER BY kind = 'finished' DESC, takenAt DESC, id DESC LIMIT 1`;

// The order follows the indexes, so SQLite stops at the limit instead of reading every scheme.
const COVER_PAINT_HEXES = `
  SELECT json_group_array(swatchHex) FROM (
    SELECT DISTINCT bottles.swatchHex
    FROM miniatures AS owner
    JOIN layers ON layers.schemeId = owner.schemeId
    JOIN ingredients ON ingredients.layerId = layers.id
    JOIN bottles ON bottles.id = ingredients.bottleId
    WHERE owner.projectId = projects.id AND bottles.swatchHex IS NOT NULL
    ORDER BY owner.id, layers.position, ingredients.position
    LIMIT ${MAX_COVER_PAINT_COUNT}
  )`;

interface SummaryRow
  extends Pick<Project, 'id' | 'name' | 'status' | 'nextAction'>, ProjectProgress {
  activeMiniatureId: string | null;
  coverJson: string;
}

type Cover = Pick<ProjectSummary, 'coverPhoto' | 'paintHexes'>;

async function selectSummaryRows(database: Database, projectId?: string): Promise<SummaryRow[]> {
  const { rows } = await sql<SummaryRow>`
    SELECT
      projects.id, projects.name, projects.status, projects.nextAction,
      count(*) FILTER (WHERE miniatures.kind = 'miniature') AS miniatureCount,
      count(*) FILTER (WHERE miniatures.kind = 'unit') AS unitCount,
      total(miniatures.modelCount) AS modelCount,
      total(miniatures.modelCount) FILTER (WHERE miniatures.status = 'done') AS doneModelCount,
      (${sql.raw(ACTIVE_MINIATURE_ID)}) AS activeMiniatureId,
      coalesce(
        (
          SELECT json_object(
            'coverPhoto', json_object('fileUri', fileUri, 'caption', caption, 'kind', kind)
          )
          FROM photos
          WHERE id = coalesce(projects.coverPhotoId, (${sql.raw(DEFAULT_COVER_PHOTO_ID)}))
        ),
        json_object('paintHexes', json((${sql.raw(COVER_PAINT_HEXES)})))
      ) AS coverJson
    FROM projects
    LEFT JOIN miniatures ON miniatures.projectId = projects.id
    WHERE ${projectId === undefined ? sql`TRUE` : sql`projects.id = ${projectId}`}
    GROUP BY projects.id
    ORDER BY max(projects.updatedAt, coalesce(max(miniatures.updatedAt), '')) DESC, projects.id DESC
  `.execute(database);
  return rows;
}

function decodeSummary(row: SummaryRow, activeMiniature: MiniatureSummary | null): ProjectSummary {
  const { id, name, status, miniatureCount, unitCount, modelCount, doneModelCount } = row;
  const { coverPhoto = null, paintHexes = [] } = JSON.parse(row.coverJson) as Partial<Cover>;
  return {
    id,
    name,
    status,
    progress: { miniatureCount, unitCount, modelCount, doneModelCount },
    nextAction: getProjectNextAction(row, activeMiniature?.nextAction ?? null),
    activeMiniature,
    coverPhoto,
    paintHexes,
  };
}

export function createProjectQueries(database: Database): ProjectQueries {
  return {
    async listProjectSummaries(projectId) {
      const rows = await selectSummaryRows(database, projectId);
      const miniatureIds = rows.flatMap(row => row.activeMiniatureId ?? []);
      const miniatures = await selectMiniatureSummaries(
        database,
        sql`miniatures.id IN ${toSqlList(miniatureIds)}`,
      );
      const miniaturesByProject = new Map(miniatures.map(summary => [summary.projectId, summary]));
      return rows.map(row => decodeSummary(row, miniaturesByProject.get(row.id) ?? null));
    },

    listMiniatureSummaries: filter =>
      selectMiniatureSummaries(
        database,
        'kind' in filter
          ? sql`miniatures.kind = ${filter.kind}`
          : sql`miniatures.projectId = ${filter.projectId}`,
      ),
  };
}
