import { useEffect, useState } from 'react';

import type { Machine } from '@/lib/sandbox/machine';
import { savedHistoryOver } from '@/lib/terminal/saved-history';
import { openVirtualTerminal, type VirtualTerminal } from '@/store/terminal/terminals';

/**
 * A terminal on a machine of its own, outside the tabs, from when it is first shown until the component goes.
 * `makeMachine` must keep its identity between renders. `reset` starts a new shell on a new machine, and
 * the history stays.
 */
export function usePrivateTerminal(makeMachine: () => Machine, isShown: boolean) {
  const [opened, setOpened] = useState<{ terminal: VirtualTerminal; reset: () => void }>();
  const [history, setHistory] = useState<string[]>([]);
  const [wasShown, setWasShown] = useState(false);
  if (isShown && !wasShown) setWasShown(true);

  useEffect(() => {
    if (!wasShown) return undefined;
    let machine = makeMachine();
    let lines: string[] = [];
    const keep = (next: string[]) => setHistory((lines = next));
    const savedHistory = savedHistoryOver(() => lines, keep);
    const terminal = openVirtualTerminal(() => machine, { savedHistory });
    const reset = () => {
      terminal.session.hangUp();
      machine.shutDown();
      machine = makeMachine();
      terminal.session.restart();
    };
    keep([]);
    setOpened({ terminal, reset });
    return () => {
      terminal.session.close();
      machine.shutDown();
    };
  }, [makeMachine, wasShown]);

  return { terminal: opened?.terminal, reset: () => opened?.reset(), history };
}
