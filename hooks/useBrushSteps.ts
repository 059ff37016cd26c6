import { listRequiredBottles } from '../services/brushSteps/stepProgress';
import {
  addTypedStep,
  deleteTypedStep,
  moveTypedStep,
  updateTypedStep,
} from '../services/brushSteps/typedSteps';
import { useAction } from './useAction';
import { useServiceQuery } from './useServiceQuery';

export const useRequiredBottlesQuery = (miniatureId: string) =>
  useServiceQuery(['projects', 'requiredBottles', miniatureId], context =>
    listRequiredBottles(context, miniatureId),
  );

export const useAddTypedStep = () => useAction(addTypedStep);
export const useUpdateTypedStep = () => useAction(updateTypedStep);
export const useMoveTypedStep = () => useAction(moveTypedStep);
export const useDeleteTypedStep = () => useAction(deleteTypedStep);
