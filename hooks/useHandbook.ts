import { getChecklist, saveTick } from '../services/handbook/checklist';
import { useAction } from './useAction';
import { useServiceQuery } from './useServiceQuery';

export const useChecklistQuery = () => useServiceQuery(['handbook', 'checklist'], getChecklist);

export const useSaveTick = () => useAction(saveTick);
