import type { MiniatureKind } from '../domain/miniature';
import {
  assignScheme,
  createMiniature,
  deleteMiniature,
  findMiniatureDetail,
  listMiniatures,
  updateMiniature,
} from '../services/projects/miniatures';
import { paintAnother } from '../services/projects/paintAnother';
import { useAction } from './useAction';
import { useServiceQuery } from './useServiceQuery';

export const getMiniatureQueryKey = (miniatureId: string) =>
  ['projects', 'miniature', miniatureId] as const;

export const useMiniaturesQuery = (kind: MiniatureKind) =>
  useServiceQuery(['projects', 'miniatures', kind], context => listMiniatures(context, kind));
export const useMiniatureQuery = (miniatureId: string) =>
  useServiceQuery(getMiniatureQueryKey(miniatureId), context =>
    findMiniatureDetail(context, miniatureId),
  );

export const useCreateMiniature = () => useAction(createMiniature);
export const useUpdateMiniature = () => useAction(updateMiniature);
export const useDeleteMiniature = () => useAction(deleteMiniature);
export const useAssignScheme = () => useAction(assignScheme);
export const usePaintAnother = () => useAction(paintAnother);
