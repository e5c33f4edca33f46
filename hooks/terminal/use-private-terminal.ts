import { useEffect, useState } from 'react';

import type { Machine } from '@/lib/sandbox/machine';
import { savedHistoryOver } from '@/lib/terminal/saved-history';
import { openVirtualTerminal, type VirtualTerminal } from '@/store/terminal/terminals';

/**
 * A terminal on a machine of its own, outside the tabs, for as long as the component is mounted.
 * `makeMachine` must keep its identity between renders. `reset` starts a new shell on a new machine, and
 * the history stays.
 */
export function usePrivateTerminal(makeMachine: () => Machine) {
  const [opened, setOpened] = useState<{ terminal: VirtualTerminal; reset: () => void }>();
  const [history, setHistory] = useState<string[]>([]);

  useEffect(() => {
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
  }, [makeMachine]);

  return { terminal: opened?.terminal, reset: () => opened?.reset(), history };
}
