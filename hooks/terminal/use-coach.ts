import { useEffect } from 'react';

import { findSummary } from '@/lib/dictionary/catalog';
import { advanceDrill, isFinished, type DrillId, type DrillRun } from '@/lib/terminal/coaching/drills';
import { noteFor, WELCOME_NOTE, type Note } from '@/lib/terminal/coaching/notes';
import type { VirtualShell } from '@/lib/terminal/virtual-shell';
import { haptics } from '@/platform/haptics';
import { markDrillDone, markNoteSeen, useCoaching } from '@/store/terminal/coaching';
import type { Terminal } from '@/store/terminal/terminals';

import { useStateFor } from '../use-state-for';

const entryFor = (name: string) => findSummary(name)?.id;

/** The note or the drill that goes with what the learner does in a virtual shell. */
export function useCoach(terminal: Terminal, shell: VirtualShell | undefined, welcomes: boolean) {
  // What was said about one shell is not true of the next, after a reset, a restart or a change of tab.
  const [note, setNote] = useStateFor<Note>(shell, () =>
    welcomes && terminal.kind === 'virtual' && !useCoaching.getState().seenNotes.includes('welcome')
      ? WELCOME_NOTE
      : undefined,
  );
  const [drill, setDrill] = useStateFor<DrillRun>(shell);

  useEffect(() => {
    if (terminal.kind !== 'virtual') return undefined;
    return terminal.events.add((event) => {
      const next = noteFor(event, { seen: useCoaching.getState().seenNotes, entryFor });
      // A note lasts until the next command. A warning lasts until it is dealt with.
      setNote((last) => (last?.isWarning ? last : (next ?? (event.type === 'started' ? undefined : last))));
      setDrill((run) => run && advanceDrill(run, event));
    });
  }, [terminal, setNote, setDrill]);

  const once = drill ? undefined : note?.once;
  useEffect(() => once && markNoteSeen(once), [once]);

  const finished = drill && isFinished(drill) ? drill.id : undefined;
  useEffect(() => {
    if (!finished) return;
    haptics.success();
    markDrillDone(finished);
  }, [finished]);

  return {
    note,
    drill,
    dismissNote: () => setNote(undefined),
    startDrill: (id: DrillId) => setDrill({ id, step: 0 }),
    endDrill() {
      setDrill(undefined);
      setNote((last) => (last?.isWarning ? last : undefined));
    },
  };
}

export type Coach = ReturnType<typeof useCoach>;
