import { useEffect, useState } from 'react';

import { terminalOf, terminalRecordsLoaded, useTabs, useTerminals } from '@/store/tabs';

/** The tab on show and its terminal, which is started once the saved sandbox and history are loaded. */
export function useActiveTerminal() {
  const [isLoaded, setLoaded] = useState(false);
  const tab = useTabs(({ tabs, activeId }) => tabs.find(({ id }) => id === activeId) ?? tabs[0]);
  const terminal = useTerminals((terminals) => tab && terminals[tab.id]);
  useEffect(() => void terminalRecordsLoaded().then(() => setLoaded(true)), []);
  useEffect(() => {
    if (isLoaded && tab && !terminal) terminalOf(tab);
  }, [isLoaded, tab, terminal]);
  return { isLoaded, tab, terminal };
}
