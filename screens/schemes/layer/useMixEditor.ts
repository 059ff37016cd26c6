import { useMemo, useState } from 'react';
import type { Bottle } from '../../../domain/bottle';
import { getIds } from '../../../domain/collections';
import { type Mix, listMixBottles, mapMixBottles } from '../../../domain/recipe';
import { type MixRow, getPartsError, toMix, toMixRows } from './mixRows';

function serializeMix(mix: Mix<Bottle>): string {
  return JSON.stringify(mapMixBottles(mix, bottle => bottle.id));
}

/** Holds the rows of a layer while they are edited. `actions` is stable between renders. */
export function useMixEditor(storedMix: Mix<Bottle>) {
  const [rows, setRows] = useState(() => toMixRows(storedMix));
  const mix = toMix(rows);

  const actions = useMemo(
    () => ({
      addRow: (row: MixRow) => setRows(current => [...current, row]),
      updateRow: (key: string, changes: Partial<MixRow>) =>
        setRows(current => current.map(row => (row.key === key ? { ...row, ...changes } : row))),
      removeRow: (key: string) => setRows(current => current.filter(row => row.key !== key)),
      editMix: (edit: (mix: Mix<Bottle>) => Mix<Bottle>) =>
        setRows(current => toMixRows(edit(toMix(current)))),
    }),
    [],
  );

  return {
    rows: [...rows.filter(row => !row.isAdditive), ...rows.filter(row => row.isAdditive)],
    mix,
    bottleIds: getIds(listMixBottles([mix])),
    isValid: rows.every(row => getPartsError(row) === undefined),
    isDirty: serializeMix(mix) !== serializeMix(storedMix),
    actions,
  };
}

export type MixEditor = ReturnType<typeof useMixEditor>;
