import { useRef } from 'react';

import { looksTheSame, type Row } from '@/lib/terminal/screen/row';
import type { Screen } from '@/lib/terminal/screen/screen';

export type NumberedRow = { number: number; row: Row };

/** The rows in view, and the one that scrolls in next. A row keeps its identity for as long as it looks the same. */
export function useRows(screen: Screen, first: number): NumberedRow[] {
  const drawn = useRef<NumberedRow[]>([]);
  const before = drawn.current;
  const rows = Array.from({ length: screen.rows + 1 }, (_, index) => {
    const number = first + index;
    const row = screen.rowAt(number);
    const known = before[number - (before[0]?.number ?? 0)];
    return known && looksTheSame(known.row, row) ? known : { number, row };
  });
  if (rows.length !== before.length || rows.some((row, index) => row !== before[index])) drawn.current = rows;
  return drawn.current;
}
