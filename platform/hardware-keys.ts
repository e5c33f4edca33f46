import type { KeyPress } from '@/lib/terminal/input/keys';
import { realShell } from '@/modules/real-shell';

/** Reports the keys that the focused text field would swallow. Without the native module there are none. */
export function listenToHardwareKeys(onKey: (press: KeyPress) => boolean): () => void {
  const subscription = realShell?.addListener('key', onKey);
  return () => subscription?.remove();
}
