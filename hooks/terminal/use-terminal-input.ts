import { getStringAsync } from 'expo-clipboard';
import { useEffect, useMemo, useState } from 'react';

import { TerminalInput } from '@/lib/terminal/input/terminal-input';
import type { Session } from '@/lib/terminal/session';
import { showToast } from '@/store/toast';

export type PendingPaste = { lineCount: number; send: () => void };

/** Everything that types into one terminal, with the state of Ctrl and Alt. */
export function useTerminalInput(session: Session, isShown: boolean) {
  const [pendingPaste, setPendingPaste] = useState<PendingPaste>();
  const input = useMemo(
    () =>
      new TerminalInput(session, {
        now: Date.now,
        // A browser rejects when it is not allowed to read the clipboard.
        readClipboard: () => getStringAsync().catch(() => ''),
        refusePaste: showToast,
        confirmPaste: (lineCount, send) => setPendingPaste({ lineCount, send }),
      }),
    [session],
  );
  useEffect(() => () => input.release(), [input, isShown]);
  return { input, pendingPaste, dropPendingPaste: () => setPendingPaste(undefined) };
}
