// The only file that knows xterm's private fields. Its version is pinned for that reason: the public API
// parses only on a timer, and reads a row by allocating an object for each cell.
import type { IUnicodeVersionProvider, Terminal } from '@xterm/headless';

import { lazy } from '@/lib/lazy';

export type XtermLine = {
  /** Three words a cell: content, foreground, background. */
  _data: Uint32Array;
  /** The text of cells that hold more than one code point, by column. */
  _combined: Record<number, string>;
  length: number;
  isWrapped: boolean;
};

export type XtermBuffer = {
  lines: { length: number; isFull: boolean; get(index: number): XtermLine };
  ybase: number;
  x: number;
  y: number;
  scrollTop: number;
};

type XtermCore = {
  _inputHandler: { parse(data: Uint8Array | string): void };
  _bufferService: { scroll(eraseAttributes: unknown, isWrapped?: boolean): void };
  buffers: { normal: XtermBuffer; active: XtermBuffer };
  coreService: { isCursorHidden: boolean };
};

const unicodeAddon = () =>
  new (require('@xterm/addon-unicode11') as typeof import('@xterm/addon-unicode11')).Unicode11Addon();

const loadTerminal = lazy(() => {
  // xterm sniffs the browser as it loads, and React Native's navigator has neither field.
  const scope = globalThis as { navigator?: { userAgent?: string; platform?: string } };
  if (scope.navigator) {
    scope.navigator.userAgent ??= '';
    scope.navigator.platform ??= '';
  }
  // By its path, because the package's "module" field names a file that it does not ship.
  return (require('@xterm/headless/lib-headless/xterm-headless.js') as typeof import('@xterm/headless'))
    .Terminal;
});

export function openXterm(cols: number, rows: number, scrollback: number) {
  const terminal = new (loadTerminal())({ cols, rows, scrollback, allowProposedApi: true, logLevel: 'off' });
  terminal.loadAddon(unicodeAddon());
  terminal.unicode.activeVersion = '11';
  return { terminal, core: (terminal as Terminal & { _core: XtermCore })._core };
}

/** The table by which the screen sizes characters. The line editor must agree with it. */
export const unicodeTable = lazy(() => {
  const tables: IUnicodeVersionProvider[] = [];
  const collector = { unicode: { register: (table: IUnicodeVersionProvider) => tables.push(table) } };
  unicodeAddon().activate(collector as never);
  return tables[0]!;
});
