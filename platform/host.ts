import type { Host } from '@/lib/sandbox/machine';

/** The real clock, timers and randomness. */
export const host: Host = {
  now: () => Date.now(),
  random: () => Math.random(),
  schedule(task, delayMs) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};
