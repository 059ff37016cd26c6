import { getIds } from '../../domain/collections';
import type { BottleQueries } from '../bottleQueries';
import { type Database, toSqlList } from './database';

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
  };
}
