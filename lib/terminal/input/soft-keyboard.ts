// A soft keyboard edits a text field and sends no keys. This turns each change of the field into keys.
//
// The field starts with padding, so that Backspace always has something to delete. Emptying the field is a
// request that Android drops if a key arrives first, so each emptying changes the padding's first character:
// every report then shows which contents it was typed into.

const MARKS = ['\u2063', '\u2064'] as const;
/** Enough for a held Backspace to run on while the field is refilled. */
const PADDING = ' '.repeat(24);
const PADDED_LENGTH = 1 + PADDING.length;
/** No key or swiped word inserts more than this at once; the keyboard's clipboard does. */
const LONGEST_TYPED = 40;
const DELETE = '\x7f';

const SMART_PUNCTUATION: [RegExp, string][] = [
  [/[‘’]/g, "'"],
  [/[“”]/g, '"'],
  [/[–—]/g, '--'],
  [/…/g, '...'],
  [/\u00a0/g, ' '],
];

export type Field = {
  /** What the field should hold. */
  value: string;
  /** What it last reported, which differs until it has been emptied. */
  reported: string;
};

export type FieldChange = { field: Field; keys: string; pasted?: string };

export const EMPTY_FIELD: Field = { value: MARKS[0] + PADDING, reported: MARKS[0] + PADDING };

const markOf = (text: string) => MARKS.find((mark) => text.includes(mark));

const freshAfter = (text: string) => MARKS[markOf(text) === MARKS[0] ? 1 : 0] + PADDING;

/** Call it when the line changes by other means, so that the keyboard stops composing its word. */
export function emptyField(field: Field): Field {
  return field.value.slice(1) === PADDING ? field : { ...field, value: freshAfter(field.value) };
}

const plain = (text: string) =>
  SMART_PUNCTUATION.reduce((result, [smart, ascii]) => result.replace(smart, ascii), text);

function difference(before: string[], after: string[]) {
  let kept = 0;
  while (kept < before.length && before[kept] === after[kept]) kept++;
  if (kept >= PADDED_LENGTH) return { removed: before.length - kept, added: after.slice(kept).join('') };
  // The padding is not part of the line, so an edit inside it counts only for what it inserts.
  let tail = 0;
  const most = Math.min(before.length, after.length) - kept;
  while (tail < most && before[before.length - 1 - tail] === after[after.length - 1 - tail]) tail++;
  const added = after.slice(kept, after.length - tail).join('');
  const removed = Math.max(before.length - tail - PADDED_LENGTH, added === '' ? 1 : 0);
  return { removed, added };
}

function editBetween(before: string, after: string): { removed: number; added: string } {
  // Left as it came: a paste keeps its punctuation.
  if (after.startsWith(before)) return { removed: 0, added: after.slice(before.length) };
  const edit = difference(Array.from(plain(before)), Array.from(plain(after)));
  // Two spaces become a full stop on many keyboards.
  const isFullStop = edit.removed === 1 && edit.added === '. ' && before.endsWith(' ');
  return isFullStop ? { removed: 0, added: ' ' } : edit;
}

/** Reads the field's new text: the keys to send, then any pasted text, and what the field holds next. */
export function readField(field: Field, text: string): FieldChange {
  const mark = markOf(text);
  const isCurrent = mark === undefined || mark === markOf(field.value);
  const before = isCurrent ? field.value : field.reported;
  const { removed, added } = editBetween(before, text);

  const isPaste = added.length > LONGEST_TYPED || (added.length > 1 && /[\n\t]/.test(added));
  const isSpent = isPaste || added === '\n' || !text.startsWith(`${mark}${PADDING}`);
  const value = !isCurrent ? field.value : isSpent ? freshAfter(before) : text;
  const next = { value, reported: text };
  const deletes = DELETE.repeat(removed);
  if (isPaste) return { field: next, keys: deletes, pasted: added };
  return { field: next, keys: deletes + plain(added).replace('\n', '\r') };
}
