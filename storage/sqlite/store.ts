import type { TableName } from '../../domain/entities';
import type { Store } from '../repository';
import { createBottleQueries } from './bottleQueries';
import type { Database } from './database';
import { createProjectQueries } from './projectQueries';
import { createSchemeQueries } from './schemeQueries';
import { createTable } from './table';

/** Adds the name of each table that it writes to `changedTables`. */
export function createStore(database: Database, changedTables = new Set<TableName>()): Store {
  const openTable = <Name extends TableName>(name: Name) =>
    createTable(database, name, changedTables);
  return {
    bottles: openTable('bottles'),
    schemes: openTable('schemes'),
    layers: openTable('layers'),
    ingredients: openTable('ingredients'),
    additives: openTable('additives'),
    projects: openTable('projects'),
    miniatures: openTable('miniatures'),
    brushSteps: openTable('brushSteps'),
    photos: openTable('photos'),
    checklistTicks: openTable('checklistTicks'),
    settings: openTable('settings'),
    bottleQueries: createBottleQueries(database),
    projectQueries: createProjectQueries(database),
    schemeQueries: createSchemeQueries(database),
  };
}
