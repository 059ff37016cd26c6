import {
  exportPaintCard,
  exportPaintedCard,
  exportProjectBrief,
} from '../services/exports/pdfExports';
import { EXPORT_FAILED_MESSAGE, useAction } from './useAction';

export const useExportPaintCard = () => useAction(exportPaintCard, EXPORT_FAILED_MESSAGE);
export const useExportPaintedCard = () => useAction(exportPaintedCard, EXPORT_FAILED_MESSAGE);
export const useExportProjectBrief = () => useAction(exportProjectBrief, EXPORT_FAILED_MESSAGE);
