import isEqual from 'fast-deep-equal';

import type { Slot } from '@/core/storage/shelf';
import { createStoredList, type Stored } from '@/core/storage/stored';

type Row<Note> = Note & { readonly stopId: string };

/** Something stored about each of some stops, saved or not. */
export interface StopNotes<Note> extends Stored<readonly Row<Note>[]> {
  readonly of: (stopId: string) => Note;
  readonly change: (stopId: string, change: Partial<Note>) => void;
}

export function createStopNotes<Note>(
  slot: Slot<readonly Row<Note>[]>,
  blank: Note,
  mostKept = Infinity
): StopNotes<Note> {
  const rows = createStoredList(slot, (row) => row.stopId);
  const of = (stopId: string): Note =>
    rows.get().find((row) => row.stopId === stopId) ?? blank;

  return {
    ...rows,
    of,
    change(stopId, change) {
      const old = { ...of(stopId), stopId };
      const next = { ...old, ...change };
      if (isEqual(old, next)) return;
      const others = rows.get().filter((row) => row.stopId !== stopId);
      rows.set([next, ...others].slice(0, mostKept));
    },
  };
}
