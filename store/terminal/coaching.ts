import type { DrillId } from '@/lib/terminal/coaching/drills';
import type { OneTimeNote } from '@/lib/terminal/coaching/notes';
import { coachingFormat } from '@/lib/terminal/records';

import { createPersistedStore } from '../persisted';
import { noteDeed } from '../progress';

export const useCoaching = createPersistedStore(coachingFormat);

export const markNoteSeen = (note: OneTimeNote) =>
  useCoaching.update((record) =>
    record.seenNotes.includes(note) ? record : { ...record, seenNotes: [...record.seenNotes, note] },
  );

export function markDrillDone(drill: DrillId) {
  useCoaching.update((record) => ({ ...record, doneDrills: [...new Set([...record.doneDrills, drill])] }));
  noteDeed('drill');
}
