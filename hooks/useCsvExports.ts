import { exportAllData, exportInventory, exportLayers } from '../services/exports/csvExports';
import { EXPORT_FAILED_MESSAGE, useAction } from './useAction';
import { useProgressAction } from './useProgressAction';

export const useExportInventory = () => useProgressAction(exportInventory, EXPORT_FAILED_MESSAGE);
export const useExportLayers = () => useAction(exportLayers, EXPORT_FAILED_MESSAGE);
export const useExportAllData = () => useProgressAction(exportAllData, EXPORT_FAILED_MESSAGE);
