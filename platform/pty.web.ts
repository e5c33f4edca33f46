import { spawnEchoPty } from '@/lib/terminal/echo-pty';
import type { PtyProvider, SpawnPty } from '@/lib/terminal/pty';

/** A browser has no pty of its own. Whatever embeds the page, such as a test, can hand it one. */
export function ptyProvider(): PtyProvider {
  const { spawnHostPty } = globalThis as { spawnHostPty?: SpawnPty };
  return spawnHostPty ? { kind: 'native', spawn: spawnHostPty } : { kind: 'stand-in', spawn: spawnEchoPty };
}

/** Only the Android module has commands to link. */
export const refreshRealShellCommands = () => {};
