// A drill moves on only when the shell reports that the step was really done.
import type { Aid, ShellEvent } from '../virtual-shell';
import { STOPPED_STATUS } from './notes';

export const DRILL_IDS = ['interrupt', 'suspend', 'history', 'completion'] as const;
export type DrillId = (typeof DRILL_IDS)[number];

type Step = {
  instruction: string;
  isDone: (event: ShellEvent) => boolean;
  /** The step needs something that is gone, so the drill starts over. */
  isLost?: (event: ShellEvent) => boolean;
};

export type Drill = { title: string; summary: string; lesson: string; steps: Step[] };

const INTERRUPTED_STATUS = 130;

const starts = (pattern: RegExp, aid?: Aid) => (event: ShellEvent) =>
  event.type === 'started' && pattern.test(event.line.trim()) && (!aid || event.aids.includes(aid));

const ends = (pattern: RegExp, succeeded: boolean) => (event: ShellEvent) =>
  event.type === 'finished' && pattern.test(event.line.trim()) && (event.status === 0) === succeeded;

const pressed = (key: 'interrupt' | 'suspend', status: number): Omit<Step, 'instruction'> => ({
  isDone: (event) => event.type === 'finished' && event.key === key && event.status === status,
  isLost: (event) => event.type === 'finished',
});

const START_SLEEPING: Step = {
  instruction: 'Start a slow job: run sleep 100',
  isDone: starts(/^sleep\s+\d[^&]*$/),
};

export const DRILLS: Record<DrillId, Drill> = {
  interrupt: {
    title: 'Ctrl+C',
    summary: 'End a job, or drop a line',
    lesson: 'Ctrl+C sends SIGINT to the foreground job, which then ends with status 130.',
    steps: [
      START_SLEEPING,
      { instruction: 'End it: tap Ctrl, then c', ...pressed('interrupt', INTERRUPTED_STATUS) },
      { instruction: 'See its exit status: run echo $?', isDone: ends(/^echo\s+"?\$\?/, true) },
      {
        instruction: 'Type a few letters, then drop them with Ctrl+C',
        isDone: (event) => event.type === 'line-dropped',
      },
    ],
  },
  suspend: {
    title: 'Ctrl+Z',
    summary: 'Pause a job, then resume it',
    lesson: 'Ctrl+Z pauses a job without ending it. bg runs it behind the prompt, and fg in front.',
    steps: [
      START_SLEEPING,
      { instruction: 'Pause it: tap Ctrl, then z', ...pressed('suspend', STOPPED_STATUS) },
      { instruction: 'It is still there: run jobs', isDone: ends(/^jobs\b/, true) },
      {
        instruction: 'Resume it in the background: run bg',
        isDone: ends(/^bg\b/, true),
        isLost: ends(/^bg$/, false),
      },
      { instruction: 'Bring it to the front: run fg', isDone: starts(/^fg\b/) },
      { instruction: 'End it with Ctrl+C', ...pressed('interrupt', INTERRUPTED_STATUS) },
    ],
  },
  history: {
    title: 'History',
    summary: 'Never type a command twice',
    lesson: 'Up walks back, Ctrl+R searches, and !! stands for the last command, as in sudo !!',
    steps: [
      { instruction: 'Run echo hello', isDone: ends(/^echo\s+\S/, true) },
      { instruction: 'Run it again: press Up, then Enter', isDone: starts(/^echo\b/, 'recall') },
      { instruction: 'Run something else: pwd', isDone: starts(/^(?!echo\b)/) },
      { instruction: 'Search: press Ctrl+R, type ech, then Enter', isDone: starts(/./, 'search') },
      { instruction: 'Repeat the last command: run !!', isDone: starts(/./, 'expansion') },
    ],
  },
  completion: {
    title: 'Tab',
    summary: 'Let the shell finish names',
    lesson: 'Tab finishes a name as far as it can. When it cannot choose, another Tab lists the choices.',
    steps: [
      { instruction: 'Type whoa, press Tab, then Enter', isDone: starts(/^whoami$/, 'completion') },
      {
        instruction: 'Type cat /etc/hostn, press Tab, then Enter',
        isDone: starts(/^cat\s+\S/, 'completion'),
      },
      {
        instruction: 'Type ls /etc/host, press Tab twice, then s and Enter',
        isDone: starts(/^ls\b/, 'listing'),
      },
    ],
  },
};

/** `step` equals the number of steps once the drill is done. */
export type DrillRun = { id: DrillId; step: number };

export const isFinished = ({ id, step }: DrillRun): boolean => step === DRILLS[id].steps.length;

export function advanceDrill(run: DrillRun, event: ShellEvent): DrillRun {
  const step = DRILLS[run.id].steps[run.step];
  if (step?.isDone(event)) return { ...run, step: run.step + 1 };
  return step?.isLost?.(event) ? { ...run, step: 0 } : run;
}
