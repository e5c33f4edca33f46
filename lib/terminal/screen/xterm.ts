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
  _inputHandler: {
    parse(data: Uint8Array | string): void;
    print(codes: Uint32Array, start: number, end: number): void;
    _curAttrData: { fg: number; bg: number };
  };
  _charsetService: { charset?: object };
  _bufferService: { scroll(eraseAttributes: unknown, isWrapped?: boolean): void };
  buffers: { normal: XtermBuffer; active: XtermBuffer };
  coreService: { isCursorHidden: boolean; modes: { insertMode: boolean } };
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

/** In a cell's content word, and in its background word. */
const ONE_CELL_WIDE = 1 << 22;
const HAS_EXTENDED_STYLE = 0x10000000;

/**
 * Writes plain ASCII straight into the cells, which on Hermes is several times faster than xterm's way.
 * xterm still prints the first and last character of each run, and so deals with everything at its edges.
 */
function hastenAscii({
  _inputHandler: handler,
  _charsetService: charsets,
  buffers,
  coreService,
}: XtermCore): void {
  const print = handler.print.bind(handler);
  handler.print = (codes, start, end) => {
    const { fg, bg } = handler._curAttrData;
    const isPlain = !charsets.charset && !coreService.modes.insertMode && (bg & HAS_EXTENDED_STYLE) === 0;
    let at = start;
    while (isPlain && end - at > 2 && codes[at]! < 0x7f) {
      print(codes, at, ++at);
      const buffer = buffers.active;
      const { _data: cells, length: cols } = buffer.lines.get(buffer.ybase + buffer.y);
      let { x } = buffer;
      for (; x < cols - 1 && at + 1 < end && codes[at]! < 0x7f && codes[at + 1]! < 0x7f; x++) {
        cells[3 * x] = codes[at++]! | ONE_CELL_WIDE;
        cells[3 * x + 1] = fg;
        cells[3 * x + 2] = bg;
      }
      buffer.x = x;
    }
    print(codes, at, end);
  };
}

export function openXterm(cols: number, rows: number, scrollback: number) {
  const terminal = new (loadTerminal())({ cols, rows, scrollback, allowProposedApi: true, logLevel: 'off' });
  terminal.loadAddon(unicodeAddon());
  terminal.unicode.activeVersion = '11';
  const core = (terminal as Terminal & { _core: XtermCore })._core;
  hastenAscii(core);
  return { terminal, core };
}

/** The table by which the screen sizes characters. The line editor must agree with it. */
export const unicodeTable = lazy(() => {
  const tables: IUnicodeVersionProvider[] = [];
  const collector = { unicode: { register: (table: IUnicodeVersionProvider) => tables.push(table) } };
  unicodeAddon().activate(collector as never);
  return tables[0]!;
});
