import { useCallback } from 'react';

import { usePrivateTerminal } from '@/hooks/terminal/use-private-terminal';
import { liveMachine } from '@/lib/weekly/live-machine';
import { host } from '@/platform/host';

export function useScenarioTerminal(id: string, isShown: boolean) {
  return usePrivateTerminal(
    useCallback(() => liveMachine(id, host), [id]),
    isShown,
  );
}
