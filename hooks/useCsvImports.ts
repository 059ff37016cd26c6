import { useQuery } from '@tanstack/react-query';
import { useEffect, useId, useRef, useState } from 'react';
import { useServiceContext } from '../contexts/ServicesContext';
import type { InventoryDocument } from '../documents/inventoryImport';
import { UserFacingError } from '../domain/errors';
import type { ImportPlan } from '../domain/imports/importPlan';
import type { ServiceContext } from '../services/context';
import {
  importInventory,
  pickInventoryFile,
  reviewInventory,
} from '../services/imports/inventoryImport';
import { importScheme, pickSchemeFile } from '../services/imports/schemeImport';
import { useAction } from './useAction';
import { useProgress } from './useProgress';
import { useProgressAction } from './useProgressAction';

const IMPORT_FAILED_MESSAGE = 'Couldn’t import. Nothing was changed.';

/** Leaving the screen rolls back an import that is still running. */
export function useImportInventory() {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return useProgressAction((context, onProgress, additions: ImportPlan['additions']) => {
    controllerRef.current = new AbortController();
    return importInventory(context, onProgress, additions, controllerRef.current.signal);
  }, IMPORT_FAILED_MESSAGE);
}

export const useImportScheme = () => useAction(importScheme, IMPORT_FAILED_MESSAGE);

export const usePickInventoryFile = () => usePickFile(pickInventoryFile);
export const usePickSchemeFile = () => usePickFile(pickSchemeFile);

/** A refusal says how to fix the file, so it is kept for the screen instead of shown as a toast. */
function usePickFile<Content>(pickFile: (context: ServiceContext) => Promise<Content | null>) {
  const [refusal, setRefusal] = useState<string | null>(null);
  const action = useAction(async context => {
    setRefusal(null);
    try {
      return await pickFile(context);
    } catch (error) {
      if (!(error instanceof UserFacingError)) {
        throw error;
      }
      setRefusal(error.message);
      return null;
    }
  }, 'Couldn’t open that file.');
  return { ...action, refusal };
}

/** `table` must not change while the caller is mounted: it is too large to be part of the key. */
export function useInventoryReviewQuery({ table, layout }: InventoryDocument) {
  const context = useServiceContext();
  const tableId = useId();
  const [progress, setProgress] = useProgress();
  const query = useQuery({
    queryKey: ['inventory', 'importReview', tableId, layout],
    queryFn: ({ signal }) =>
      reviewInventory(context, { table, layout }, { signal, onProgress: setProgress }),
    // The import's own commit must not start another review.
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
  return { query, progress };
}
