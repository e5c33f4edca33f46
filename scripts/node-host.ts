import type { Host } from '@/lib/sandbox/machine';

/** Real time for a sandbox machine under Node. */
export const nodeHost: Host = {
  now: Date.now,
  random: Math.random,
  schedule(callback, milliseconds) {
    if (milliseconds === 0) {
      const immediate = setImmediate(callback);
      return () => clearImmediate(immediate);
    }
    const timer = setTimeout(callback, milliseconds);
    return () => clearTimeout(timer);
  },
};
