export const HISTORY_SIZE = 5000;
/** The whole history is written after each command, so a pasted file must not become part of it. */
const LONGEST_SAVED_LINE = 2000;

/** The copy that outlives the shell. Every tab adds to it, and a new shell starts from it. */
export type SavedHistory = {
  load(): readonly string[];
  add(line: string): void;
  remove(line: string): void;
  clear(): void;
};

export function savedHistoryOver(load: () => string[], write: (lines: string[]) => void): SavedHistory {
  return {
    load,
    add(line) {
      if (line.length <= LONGEST_SAVED_LINE) write([...load().slice(1 - HISTORY_SIZE), line]);
    },
    remove(line) {
      const newest = load().lastIndexOf(line);
      if (newest >= 0) write(load().filter((_, index) => index !== newest));
    },
    clear: () => write([]),
  };
}
