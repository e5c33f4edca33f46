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

/** `write` is told when lines were taken out, which may be to hide a secret. */
export function savedHistoryOver(
  load: () => string[],
  write: (lines: string[], isForgetting: boolean) => void,
): SavedHistory {
  return {
    load,
    add(line) {
      if (line.length <= LONGEST_SAVED_LINE) write([...load().slice(1 - HISTORY_SIZE), line], false);
    },
    remove(line) {
      const newest = load().lastIndexOf(line);
      if (newest >= 0)
        write(
          load().filter((_, index) => index !== newest),
          true,
        );
    },
    clear: () => write([], true),
  };
}
