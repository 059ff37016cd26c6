import {
  appendLayers,
  deleteLayer,
  duplicateLayer,
  listLayerSuggestions,
  moveLayer,
  saveLayer,
} from '../services/schemes/layers';
import { useAction } from './useAction';
import { useServiceQuery } from './useServiceQuery';

export const useLayerSuggestionsQuery = () =>
  useServiceQuery(['schemes', 'layerSuggestions'], listLayerSuggestions);

export const useSaveLayer = () => useAction(saveLayer);
export const useAppendLayers = () => useAction(appendLayers);
export const useDuplicateLayer = () => useAction(duplicateLayer);
export const useMoveLayer = () => useAction(moveLayer);
export const useDeleteLayer = () => useAction(deleteLayer);
