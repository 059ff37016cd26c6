import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { deleteAllData } from '../services/settings/deleteAllData';
import { getSettings, updateSettings } from '../services/settings/settings';
import { useAction } from './useAction';
import { useServiceQuery } from './useServiceQuery';

export const useSettingsQuery = () => useServiceQuery(['settings', 'current'], getSettings);
export const useUpdateSettings = () => useAction(updateSettings);
export const useDeleteAllData = () =>
  useAction(deleteAllData, 'Couldn’t delete. Nothing was changed.');

export function useDropLabel(): Settings['dropLabel'] {
  return (useSettingsQuery().data ?? DEFAULT_SETTINGS).dropLabel;
}
