import { setStringAsync } from 'expo-clipboard';

import { showToast } from '@/store/toast';

/** Puts text on the clipboard, and says whether it went. Android refuses more than about a megabyte. */
export async function copyText(text: string) {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(isCopied ? 'Copied' : 'Could not copy. Copy less, or allow the clipboard.');
}
