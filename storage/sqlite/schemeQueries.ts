import { sql } from 'kysely';
import type { SchemeQueries } from '../schemeQueries';
import type { Database } from './database';

export function createSchemeQueries(database: Database): SchemeQueries {
  return {
    async listSummaries() {
      const rows = await database
        .selectFrom('schemes')
        .select([
          'id',
          'name',
          sql<string>`(
            SELECT json_group_array(predictedHex ORDER BY position) FROM layers WHERE schemeId = schemes.id
          )`.as('predictedHexes'),
          sql<number>`(SELECT count(*) FROM miniatures WHERE schemeId = schemes.id)`.as(
            'miniatureCount',
          ),
        ])
        .orderBy('updatedAt', 'desc')
        .orderBy('id', 'desc')
        .execute();
      return rows.map(row => ({
        ...row,
        predictedHexes: JSON.parse(row.predictedHexes) as (string | null)[],
      }));
    },

    async listLayerValues(field) {
      const rows = await database
        .selectFrom('layers')
        .select(field)
        .where(field, '!=', '')
        .groupBy(field)
        .orderBy(sql`count(*)`, 'desc')
        .orderBy(field)
        .execute();
      return rows.map(row => row[field]);
    },
  };
}
