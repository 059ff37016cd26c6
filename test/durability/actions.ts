import { FILE_ACTIONS } from './fileActions';
import { PROJECT_ACTIONS } from './projectActions';
import { RECIPE_ACTIONS } from './recipeActions';

/** Every service that writes a row or a file. */
export const ACTIONS = [...RECIPE_ACTIONS, ...PROJECT_ACTIONS, ...FILE_ACTIONS];
