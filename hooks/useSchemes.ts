import {
  createScheme,
  deleteScheme,
  duplicateScheme,
  findSchemeDetail,
  listSchemes,
  updateScheme,
} from '../services/schemes/schemes';
import { useAction } from './useAction';
import { useServiceQuery } from './useServiceQuery';

export const useSchemesQuery = () => useServiceQuery(['schemes', 'list'], listSchemes);
export const useSchemeQuery = (schemeId: string) =>
  useServiceQuery(['schemes', 'detail', schemeId], context => findSchemeDetail(context, schemeId));

export const useCreateScheme = () => useAction(createScheme);
export const useUpdateScheme = () => useAction(updateScheme);
export const useDuplicateScheme = () => useAction(duplicateScheme);
export const useDeleteScheme = () => useAction(deleteScheme);
