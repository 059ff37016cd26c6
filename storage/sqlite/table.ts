import { type Kysely, type SqlBool, sql } from 'kysely';
import { splitIntoChunks } from '../../domain/collections';
import type { Entities, TableName } from '../../domain/entities';
import type { Table } from '../repository';
import type { SqlRow } from '../sqlConnection';
import { type Database, selectRows, toSqlList } from './database';
import { TABLE_MAPPINGS } from './tableMappings';

/** Keeps the widest table's INSERT below SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 1000;

/** A table whose columns are known only at run time, from its mapping. */
type UntypedDatabase = Kysely<Record<string, Record<string, unknown>>>;

function createCondition(column: string, value: unknown) {
  if (Array.isArray(value)) {
    return sql`${sql.ref(column)} IN ${toSqlList(value)}`;
  }
  return sql`${sql.ref(column)} IS ${typeof value === 'boolean' ? Number(value) : value}`;
}

function createWhereClause(filter: object) {
  const conditions = Object.entries(filter).map(([column, value]) =>
    createCondition(column, value),
  );
  return sql<SqlBool>`${sql.join([sql`TRUE`, ...conditions], sql` AND `)}`;
}

export function createTable<Name extends TableName>(
  typedDatabase: Database,
  name: Name,
  changedTables: Set<TableName>,
): Table<Entities[Name]> {
  type Row = Entities[Name];
  const database = typedDatabase as unknown as UntypedDatabase;
  const tableName: string = name;
  const mapping = TABLE_MAPPINGS[name];
  const getFields = () => Object.keys(mapping.schema.shape);

  function encodeRow(row: Row): Record<string, unknown> {
    const columns: Record<string, unknown> = {};
    for (const field of getFields()) {
      columns[field] = row[field as keyof Row];
    }
    return Object.assign(columns, mapping.encodeColumns?.(row));
  }

  async function findMany(filter: object = {}): Promise<Row[]> {
    const rows = await selectRows<SqlRow & Row>(
      typedDatabase,
      getFields(),
      sql`SELECT * FROM ${sql.table(name)} WHERE ${createWhereClause(filter)}
        ORDER BY ${sql.raw(mapping.orderBy)}`,
    );
    return mapping.decodeFields
      ? rows.map(row => Object.assign(row, mapping.decodeFields?.(row)))
      : rows;
  }

  async function findById(id: string): Promise<Row | null> {
    const [row] = await findMany({ id });
    return row ?? null;
  }

  return {
    findMany,
    findById,

    async getById(id) {
      const row = await findById(id);
      if (!row) {
        throw new Error(`Table ${name} has no row with id ${id}`);
      }
      return row;
    },

    async countRows(filter = {}) {
      const { rowCount } = await database
        .selectFrom(tableName)
        .select(sql<number>`count(*)`.as('rowCount'))
        .where(createWhereClause(filter))
        .executeTakeFirstOrThrow();
      return rowCount;
    },

    async upsertMany(rows) {
      for (const chunk of splitIntoChunks(rows, ROWS_PER_INSERT)) {
        const values = chunk.map(encodeRow);
        const updatedColumns = Object.keys(values[0] ?? {}).filter(column => column !== 'id');
        const updates = Object.fromEntries(
          updatedColumns.map(column => [column, sql.ref(`excluded.${column}`)]),
        );
        changedTables.add(name);
        await database
          .insertInto(tableName)
          .values(values)
          .onConflict(conflict => conflict.column('id').doUpdateSet(updates))
          .execute();
      }
    },

    async deleteMany(filter) {
      changedTables.add(name);
      await database.deleteFrom(tableName).where(createWhereClause(filter)).execute();
    },
  };
}
