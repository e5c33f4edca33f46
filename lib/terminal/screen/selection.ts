import { cellsOf, textOf, type Row } from './row';
import type { Position, Screen } from './screen';

/** From the cell at `start` up to, and not including, the cell at `end`. */
export type Selection = { start: Position; end: Position };

type Rows = Pick<Screen, 'rowAt' | 'cols'>;

/** Paths, addresses and flags are one word, as on a desktop terminal. */
const BETWEEN_WORDS = /[\s"'`()[\]{}<>|;,]/;
/** A long press on megabytes of base64 must not walk all of it. */
const MOST_ROWS_IN_A_WORD = 50;

const isInWord = (cell: string | undefined) => cell !== undefined && !BETWEEN_WORDS.test(cell);

function wordStart(screen: Rows, from: Position): Position {
  for (let { row, column } = from; ; row--) {
    const cells = cellsOf(screen.rowAt(row));
    column = Math.min(column, cells.length);
    while (isInWord(cells[column - 1])) column--;
    const above = screen.rowAt(row - 1);
    const goesOn = column === 0 && above.wraps && isInWord(cellsOf(above).pop());
    if (!goesOn || from.row - row === MOST_ROWS_IN_A_WORD) return { row, column };
    column = Infinity;
  }
}

function wordEnd(screen: Rows, from: Position): Position {
  for (let { row, column } = from; ; row++) {
    const here = screen.rowAt(row);
    const cells = cellsOf(here);
    while (isInWord(cells[column])) column++;
    const goesOn = column === cells.length && here.wraps && isInWord(cellsOf(screen.rowAt(row + 1))[0]);
    if (!goesOn || row - from.row === MOST_ROWS_IN_A_WORD) return { row, column };
    column = 0;
  }
}

/** The word at a cell, across wrapped rows; the cell alone if it is blank or punctuation. */
export function selectWord(screen: Rows, at: Position): Selection {
  if (!isInWord(cellsOf(screen.rowAt(at.row))[at.column])) {
    return { start: at, end: { row: at.row, column: at.column + 1 } };
  }
  return { start: wordStart(screen, at), end: wordEnd(screen, at) };
}

const isBefore = (a: Position, b: Position) => (a.row - b.row || a.column - b.column) < 0;

/** Moves one end. A move that would cross the other end is ignored. */
export function moveEdge(selection: Selection, edge: keyof Selection, to: Position): Selection {
  const moved = { ...selection, [edge]: to };
  return isBefore(moved.start, moved.end) ? moved : selection;
}

/** The columns of a row that a selection covers, as [from, to). */
export function spanInRow(
  { start, end }: Selection,
  row: number,
  cols: number,
): [number, number] | undefined {
  if (row < start.row || row > end.row) return undefined;
  return [row === start.row ? start.column : 0, row === end.row ? end.column : cols];
}

function partOf(row: Row, [from, to]: [number, number]): string {
  const cells = cellsOf(row);
  const piece = cells.slice(cells[from] === '' ? from - 1 : from, to).join('');
  return row.wraps || to < cells.length ? piece : piece.trimEnd();
}

/** Many times quicker than going cell by cell, which counts when the whole scrollback is copied. */
const wholeOf = (row: Row) => (row.wraps ? textOf(row) : textOf(row).trimEnd());

/** Has a newline only where the program printed one, and no padding. */
export function selectedText(screen: Rows, selection: Selection): string {
  const { start, end } = selection;
  let text = '';
  for (let number = start.row; number <= end.row; number++) {
    const row = screen.rowAt(number);
    const isEdge = number === start.row || number === end.row;
    text += isEdge ? partOf(row, spanInRow(selection, number, screen.cols)!) : wholeOf(row);
    if (!row.wraps && number < end.row) text += '\n';
  }
  return text;
}
