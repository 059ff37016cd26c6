import type { Bottle } from './bottle';
import type { BrushStep } from './brushStep';
import type { ChecklistTick } from './checklistTick';
import type { Additive, Ingredient, Layer } from './layer';
import type { Miniature } from './miniature';
import type { Photo } from './photo';
import type { Project } from './project';
import type { Scheme } from './scheme';
import type { Settings } from './settings';

/** Every kind of stored record, by table name. */
export interface Entities {
  bottles: Bottle;
  schemes: Scheme;
  layers: Layer;
  ingredients: Ingredient;
  additives: Additive;
  projects: Project;
  miniatures: Miniature;
  brushSteps: BrushStep;
  photos: Photo;
  checklistTicks: ChecklistTick;
  settings: Settings;
}

export type TableName = keyof Entities;

/** Parents before children: insert in this order, delete in the reverse. */
export const TABLE_NAMES: readonly TableName[] = [
  'bottles',
  'schemes',
  'layers',
  'ingredients',
  'additives',
  'projects',
  'miniatures',
  'brushSteps',
  'photos',
  'checklistTicks',
  'settings',
];
