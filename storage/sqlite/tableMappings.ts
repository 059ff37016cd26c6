import { type Bottle, bottleSchema, getPaintKey } from '../../domain/bottle';
import { type BrushStep, brushStepSchema } from '../../domain/brushStep';
import { type ChecklistTick, checklistTickSchema } from '../../domain/checklistTick';
import type { Entities, TableName } from '../../domain/entities';
import { additiveSchema, ingredientSchema, layerSchema } from '../../domain/layer';
import { miniatureSchema } from '../../domain/miniature';
import { photoSchema } from '../../domain/photo';
import { projectSchema } from '../../domain/project';
import type { Recipe } from '../../domain/recipe';
import { schemeSchema } from '../../domain/scheme';
import { settingsSchema } from '../../domain/settings';
import { foldText } from '../../domain/text';
import type { SqlRow } from '../sqlConnection';

/** The tables as SQL sees them. */
export interface DatabaseSchema extends Omit<
  Entities,
  'bottles' | 'brushSteps' | 'checklistTicks'
> {
  bottles: Bottle & { paintKey: string; nameKey: string };
  brushSteps: Omit<BrushStep, 'done' | 'frozenRecipe'> & {
    done: number;
    frozenRecipe: string | null;
  };
  checklistTicks: Omit<ChecklistTick, 'done'> & { done: number };
}

interface TableMapping<Row> {
  /** Each field of the entity is a column of the same name. */
  schema: { shape: Record<keyof Row, unknown> };
  orderBy: string;
  /** Returns the columns that are derived, or stored differently from their fields. */
  encodeColumns?(row: Row): SqlRow;
  /** Returns the fields that are stored differently. */
  decodeFields?(row: SqlRow): Partial<Row>;
}

export const TABLE_MAPPINGS: { [Name in TableName]: TableMapping<Entities[Name]> } = {
  bottles: {
    schema: bottleSchema,
    orderBy: 'paintKey',
    // SQLite folds only ASCII, so the keys are folded here.
    encodeColumns: bottle => ({ paintKey: getPaintKey(bottle), nameKey: foldText(bottle.name) }),
  },
  schemes: { schema: schemeSchema, orderBy: 'createdAt, id' },
  layers: { schema: layerSchema, orderBy: 'schemeId, position' },
  ingredients: { schema: ingredientSchema, orderBy: 'layerId, position' },
  additives: { schema: additiveSchema, orderBy: 'layerId, position' },
  projects: { schema: projectSchema, orderBy: 'createdAt, id' },
  miniatures: { schema: miniatureSchema, orderBy: 'createdAt, id' },
  brushSteps: {
    schema: brushStepSchema,
    orderBy: 'miniatureId, position',
    encodeColumns: ({ done, frozenRecipe }) => ({
      done: Number(done),
      frozenRecipe: frozenRecipe && JSON.stringify(frozenRecipe),
    }),
    decodeFields: ({ done, frozenRecipe }) => ({
      done: done === 1,
      frozenRecipe: typeof frozenRecipe === 'string' ? (JSON.parse(frozenRecipe) as Recipe) : null,
    }),
  },
  photos: { schema: photoSchema, orderBy: 'takenAt, id' },
  checklistTicks: {
    schema: checklistTickSchema,
    orderBy: 'projectId, handbookItemId, checkKey',
    encodeColumns: ({ done }) => ({ done: Number(done) }),
    decodeFields: ({ done }) => ({ done: done === 1 }),
  },
  settings: { schema: settingsSchema, orderBy: 'id' },
};
