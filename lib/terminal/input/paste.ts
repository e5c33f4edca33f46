import { toBytes } from '../pty';

/** More would stall the line editor, and is far more likely a slip than a command. */
const MOST_PASTED_BYTES = 1024 * 1024;
/** Pasted text could otherwise end the paste early or press keys. Tabs and newlines stay. */
const CONTROL_CHARACTERS = /[\x00-\x08\x0b-\x1f\x7f-\x9f]/g;

export const PASTE_START = '\x1b[200~';
export const PASTE_END = '\x1b[201~';

export type Paste =
  | { outcome: 'refused'; message: string }
  | { outcome: 'ready'; keys: string }
  /** The program would take each newline as Enter, so the user is asked first. */
  | { outcome: 'would-run'; keys: string; lineCount: number };

/** The one path for pasted text. `bracketed`: the program has asked to be told where a paste ends. */
export function preparePaste(text: string, bracketed: boolean): Paste {
  if (text.length > MOST_PASTED_BYTES || toBytes(text).length > MOST_PASTED_BYTES) {
    return { outcome: 'refused', message: 'Nothing was pasted: the text is over 1 MB. Copy a smaller part.' };
  }
  const lines = text.replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTERS, '').split('\n');
  while (lines[lines.length - 1] === '') lines.pop();
  if (lines.length === 0)
    return { outcome: 'refused', message: 'There is no text to paste. Copy some first.' };
  const keys = lines.join('\r');
  if (bracketed) return { outcome: 'ready', keys: PASTE_START + keys + PASTE_END };
  return lines.length > 1
    ? { outcome: 'would-run', keys, lineCount: lines.length }
    : { outcome: 'ready', keys };
}
