import {
  deleteBottle,
  listBottles,
  replaceBottleInLayers,
  saveBottle,
} from '../services/bottles/bottles';
import { useAction } from './useAction';
import { useServiceQuery } from './useServiceQuery';

export const useBottlesQuery = () => useServiceQuery(['inventory', 'list'], listBottles);

export const useSaveBottle = () => useAction(saveBottle);
export const useDeleteBottle = () => useAction(deleteBottle);
export const useReplaceBottleInLayers = () => useAction(replaceBottleInLayers);
