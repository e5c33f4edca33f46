import { Platform } from 'react-native';

import { lazy } from '@/lib/lazy';
import { spawnEchoPty } from '@/lib/terminal/echo-pty';
import type { PtyProvider } from '@/lib/terminal/pty';
import { createSpawn, realShell } from '@/modules/real-shell';

export const ptyProvider = lazy((): PtyProvider => {
  if (Platform.OS === 'ios') {
    return { kind: 'unavailable', reason: 'Unavailable on iOS, which lets no app start a shell.' };
  }
  return realShell
    ? { kind: 'native', spawn: createSpawn(realShell) }
    : { kind: 'stand-in', spawn: spawnEchoPty };
});

/** Lets open shells see a package that was just installed or removed. */
export function refreshRealShellCommands(): void {
  realShell?.linkCommands();
}
