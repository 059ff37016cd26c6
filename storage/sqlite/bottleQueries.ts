import { sql } from 'kysely';
import { getIds } from '../../domain/collections';
import type { BottleQueries } from '../bottleQueries';
import { type Database, selectRows, toSqlList } from './database';

/** The distinct bottles of the steps that each project's unfinished miniatures have left. */
const NEEDED_BOTTLES = sql<{ projectId: string; bottleId: string }>`(
  WITH openSteps AS (
    SELECT DISTINCT projectId, iif(frozenRecipe IS NULL, layerId, NULL) AS layerId, frozenRecipe
    FROM brushSteps JOIN miniatures ON miniatures.id = miniatureId
    WHERE NOT done AND status <> 'done'
  )
  SELECT projectId, bottleId FROM openSteps JOIN ingredients USING (layerId)
  UNION
  SELECT projectId, bottleId FROM openSteps JOIN additives USING (layerId)
  UNION
  SELECT projectId, value ->> '$.bottle.id' FROM openSteps, json_each(frozenRecipe, '$.ingredients')
  UNION
  SELECT projectId, value ->> '$.bottle.id' FROM openSteps, json_each(frozenRecipe, '$.additives')
)`;

export function createBottleQueries(database: Database): BottleQueries {
  const selectIds = () => database.selectFrom('bottles').select('id');
  return {
    async findIdsByPaintKey(paintKeys) {
      return getIds(await selectIds().where('paintKey', 'in', toSqlList(paintKeys)).execute());
    },

    async findIdsWithAmbiguousName(bottleIds) {
      const rows = await selectIds()
        .where('id', 'in', toSqlList(bottleIds))
        .where(builder =>
          builder.exists(
            builder
              .selectFrom('bottles as other')
              .select('other.id')
              .whereRef('other.nameKey', '=', 'bottles.nameKey')
              .whereRef('other.id', '!=', 'bottles.id'),
          ),
        )
        .execute();
      return getIds(rows);
    },

    listPaintKeys() {
      return selectRows(database, ['id', 'status', 'paintKey'], sql`SELECT * FROM bottles`);
    },

    listBrandRanges() {
      return database
        .selectFrom('bottles')
        .select(['brand', 'range'])
        .groupBy(['brand', 'range'])
        .orderBy(sql`count(*)`, 'desc')
        .execute();
    },

    findProjectsNeedingBottles(bottleIds) {
      return database
        .selectFrom(NEEDED_BOTTLES.as('needs'))
        .innerJoin('projects', 'projects.id', 'needs.projectId')
        .select(['needs.bottleId', 'projects.name as projectName'])
        .where('needs.bottleId', 'in', toSqlList(bottleIds))
        .where('projects.status', '!=', 'done')
        .orderBy('projects.updatedAt', 'desc')
        .execute();
    },
  };
}
