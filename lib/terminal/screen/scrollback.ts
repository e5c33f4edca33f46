// Lines that have left xterm. They are kept unwrapped, so a new width means recounting rows, not moving cells.
import { CellPacker, countRows, firstCellWidth, unpackRows } from './packed-cells';
import { BLANK_ROW, type Row, type Run } from './row';
import type { XtermLine } from './xterm';

/** Finding a row walks the pages and then one page's lines; this keeps both walks short at 50,000 lines. */
const LINES_PER_PAGE = 256;
/** A longer line is stored in pieces, so that drawing one row never unpacks much. */
const CELLS_PER_PIECE = 2048;

const HAS_WIDE = 1;
/** The piece carries on the line before it. */
const CONTINUES = 2;

class Page {
  bytes: Uint8Array = new Uint8Array(0);
  readonly offsets = new Uint32Array(LINES_PER_PAGE + 1);
  readonly widths = new Uint16Array(LINES_PER_PAGE);
  readonly heights = new Uint16Array(LINES_PER_PAGE);
  readonly flags = new Uint8Array(LINES_PER_PAGE);
  lineCount = 0;
  rowCount = 0;
  widest = 0;

  layOut(cols: number): void {
    const { widths, heights, flags, offsets, lineCount } = this;
    this.rowCount = lineCount;
    heights.fill(1);
    if (this.widest <= cols) return;
    let extraRows = 0;
    for (let line = 0; line < lineCount; line++) {
      const width = widths[line]!;
      if (width <= cols) continue;
      const height =
        flags[line]! & HAS_WIDE
          ? countRows(this.bytes, offsets[line]!, offsets[line + 1]!, cols)
          : ((width + cols - 1) / cols) | 0;
      heights[line] = height;
      extraRows += height - 1;
    }
    this.rowCount += extraRows;
  }
}

/** A stored line: its page's index, its own in that page, and the number of its first row. */
type Place = { index: number; line: number; start: number };

/** Rows are numbered from the start of the session, so a number names the same row as old ones go. */
export class Scrollback {
  /** The oldest row kept, and one past the newest. */
  first = 0;
  end = 0;
  private pages: Page[] = [];
  /** The number of the first page's first row, which may be older than `first`. */
  private base = 0;
  private readonly packer = new CellPacker();
  /** Cells left over in the newest row, which say whether a wrap there would happen again. */
  private room = Infinity;
  private unpacked?: Place & { rows: Run[][] };

  constructor(
    private cols: number,
    private limit: number,
  ) {}

  push(row: XtermLine): void {
    let page = this.pages[this.pages.length - 1];
    const extend =
      row.isWrapped &&
      this.room < firstCellWidth(row) &&
      page!.widths[page!.lineCount - 1]! < CELLS_PER_PIECE;
    if (!page || !extend) page = this.startLine(page, row.isWrapped);
    const line = page.lineCount - 1;
    const { packer } = this;
    const cells = packer.pack(row, this.cols);
    const width = (page.widths[line]! += cells);
    if (width > page.widest) page.widest = width;
    if (packer.hasWide) page.flags[line]! |= HAS_WIDE;
    page.bytes = packer.bytes;
    page.offsets[line + 1] = packer.length;
    page.heights[line]!++;
    page.rowCount++;
    this.room = this.cols - cells;
    this.unpacked = undefined;
    if (++this.end - this.first > this.limit) this.trim();
  }

  /** `continuedAfterEnd` says whether the first row that xterm still holds carries on our last line. */
  rowAt(number: number, continuedAfterEnd: boolean): Row {
    const { index, line, start } = this.placeOf(number);
    const page = this.pages[index]!;
    const offset = number - start;
    if (this.unpacked?.start !== start) {
      const rows = unpackRows(page.bytes, page.offsets[line]!, page.offsets[line + 1]!, this.cols);
      this.unpacked = { index, line, start, rows };
    }
    const nextFlags = line + 1 < page.lineCount ? page.flags[line + 1] : this.pages[index + 1]?.flags[0];
    const continued = nextFlags === undefined ? continuedAfterEnd : (nextFlags & CONTINUES) !== 0;
    return {
      runs: this.unpacked.rows[offset] ?? BLANK_ROW.runs,
      wraps: offset + 1 < page.heights[line]! || continued,
    };
  }

  setWidth(cols: number): void {
    if (cols === this.cols) return;
    this.cols = cols;
    this.room = Infinity;
    this.unpacked = undefined;
    this.first = this.end = this.base;
    for (const page of this.pages) {
      page.layOut(cols);
      this.end += page.rowCount;
    }
    // Hides rows without dropping their pages: they come back when the phone is turned again.
    this.first = Math.max(this.first, this.end - this.limit);
  }

  setLimit(limit: number): void {
    this.limit = limit;
    this.unpacked = undefined;
    this.trim();
  }

  clear(): void {
    this.pages = [];
    this.base = this.first = this.end;
    this.room = Infinity;
  }

  /** Walks on from the line last read, since rows are mostly read in order. */
  private placeOf(number: number): Place {
    const { unpacked, pages, base } = this;
    let { index, line, start } =
      unpacked && unpacked.start <= number ? unpacked : { index: 0, line: 0, start: base };
    for (;;) {
      const { rowCount, heights, lineCount } = pages[index]!;
      if (line === 0 && number >= start + rowCount) {
        start += rowCount;
        index++;
        continue;
      }
      while (line < lineCount && number >= start + heights[line]!) start += heights[line++]!;
      if (line < lineCount) return { index, line, start };
      index++;
      line = 0;
    }
  }

  private startLine(last: Page | undefined, continues: boolean): Page {
    let page = last;
    if (!page || page.lineCount === LINES_PER_PAGE) {
      if (page) page.bytes = page.bytes.slice(0, this.packer.length);
      this.packer.length = 0;
      this.pages.push((page = new Page()));
    }
    this.packer.startLine();
    page.heights[page.lineCount] = 0;
    page.flags[page.lineCount++] = continues ? CONTINUES : 0;
    return page;
  }

  private trim(): void {
    this.first = Math.max(this.first, this.end - this.limit);
    while (this.pages.length > 1 && this.base + this.pages[0]!.rowCount <= this.first) {
      this.base += this.pages.shift()!.rowCount;
    }
  }
}
