import { type RawBuilder, sql } from 'kysely';
import type { StepHeading } from '../../domain/brushStep';
import type { LayerType } from '../../domain/layer';
import type { Miniature, MiniatureProgress } from '../../domain/miniature';
import { getMiniatureNextAction } from '../../domain/nextAction';
import type { MiniatureSummary } from '../../domain/projectSummaries';
import type { Database } from './database';

/** The first unticked step. Without one, every column is null. */
interface StepColumns {
  stepId: string | null;
  stepText: string;
  layerType: LayerType | null;
  layerTitle: string;
  layerArea: string;
}

type SummaryRow = Omit<MiniatureSummary, 'progress' | 'nextAction'> &
  Pick<Miniature, 'nextAction'> &
  MiniatureProgress &
  StepColumns;

function decodeStep(row: StepColumns): StepHeading | null {
  const { stepId: id, stepText: text, layerType: type, layerTitle: title, layerArea: area } = row;
  return id === null ? null : { id, text, recipe: type && { type, title, area } };
}

function decodeSummary(row: SummaryRow): MiniatureSummary {
  const { id, projectId, projectName, name, kind, modelCount, status } = row;
  return {
    id,
    projectId,
    projectName,
    name,
    kind,
    modelCount,
    status,
    progress: { stepCount: row.stepCount, doneStepCount: row.doneStepCount },
    nextAction: getMiniatureNextAction(row, decodeStep(row)),
  };
}

/** `condition` refers to the table `miniatures`. */
export async function selectMiniatureSummaries(
  database: Database,
  condition: RawBuilder<unknown>,
): Promise<MiniatureSummary[]> {
  const { rows } = await sql<SummaryRow>`
    SELECT
      miniatures.id, miniatures.projectId, miniatures.name, miniatures.kind,
      miniatures.modelCount, miniatures.status, miniatures.nextAction,
      projects.name AS projectName,
      (SELECT count(*) FROM brushSteps WHERE miniatureId = miniatures.id) AS stepCount,
      (SELECT count(*) FROM brushSteps WHERE miniatureId = miniatures.id AND done) AS doneStepCount,
      step.id AS stepId,
      step.text AS stepText,
      coalesce(step.frozenRecipe ->> 'type', layers.type) AS layerType,
      coalesce(step.frozenRecipe ->> 'title', layers.title) AS layerTitle,
      coalesce(step.frozenRecipe ->> 'area', layers.area) AS layerArea
    FROM miniatures
    JOIN projects ON projects.id = miniatures.projectId
    LEFT JOIN brushSteps AS step ON step.id = (
      SELECT id FROM brushSteps
      WHERE miniatureId = miniatures.id AND NOT done
      ORDER BY position LIMIT 1
    )
    LEFT JOIN layers ON layers.id = step.layerId
    WHERE ${condition}
    ORDER BY miniatures.createdAt, miniatures.id
  `.execute(database);
  return rows.map(decodeSummary);
}
