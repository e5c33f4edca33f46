import { startTransition, useEffect } from 'react';

import type { ShellStatus } from '@/lib/terminal/virtual-shell';
import { virtualShellOf, type Terminal } from '@/store/terminal/terminals';

import { useStateFor } from '../use-state-for';

/** Lets the echo of a key be drawn first, and hides commands that end at once. */
const SETTLE_MS = 40;
/** A background job ends without printing anything. */
const JOB_CHECK_MS = 500;

const statusOf = (terminal: Terminal) => virtualShellOf(terminal)?.status();

/** What a virtual shell is doing. Undefined for a real shell, or one that has ended. */
export function useShellStatus(terminal: Terminal): ShellStatus | undefined {
  const [status, setStatus] = useStateFor(terminal, () => statusOf(terminal));
  useEffect(() => {
    let settling: ReturnType<typeof setTimeout> | undefined;
    let jobCheck: typeof settling;
    const read = () => {
      const next = statusOf(terminal);
      // As a transition, so that drawing the suggestions gives way to the next key.
      startTransition(() =>
        setStatus((last) => (JSON.stringify(last) === JSON.stringify(next) ? last : next)),
      );
      clearTimeout(jobCheck);
      settling = undefined;
      if (next?.jobs.length) jobCheck = setTimeout(read, JOB_CHECK_MS);
    };
    const readSoon = () => void (settling ??= setTimeout(read, SETTLE_MS));
    const unsubscribe = terminal.session.changes.add(readSoon);
    readSoon();
    return () => {
      unsubscribe();
      clearTimeout(settling);
      clearTimeout(jobCheck);
    };
  }, [terminal, setStatus]);
  return status;
}
