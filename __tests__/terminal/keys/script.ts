// Keystroke scripts. The screens that real bash shows for them are recorded by scripts/terminal/record-keys.ts.

import type { Keys } from '@/scripts/terminal/virtual-tab';

export type { Keys };

export const COLS = 50;
export const ROWS = 20;
export const SETTLE_MS = 120;

export const ctrl = (letter: string) => String.fromCharCode(letter.charCodeAt(0) & 0x1f);
export const alt = (key: string) => `\x1b${key}`;
export const paste = (text: string) => `\x1b[200~${text}\x1b[201~`;
export const [UP, DOWN, RIGHT, LEFT, HOME, END] = [
  '\x1b[A',
  '\x1b[B',
  '\x1b[C',
  '\x1b[D',
  '\x1b[H',
  '\x1b[F',
];
export const [TAB, BACKSPACE, DELETE] = ['\t', '\x7f', '\x1b[3~'];
export const lines = (...commands: string[]) => commands.map((command) => `${command}\r`);

/** Typed first, in an empty directory. */
export const SETUP: Keys = lines(
  'HOME=$PWD; mkdir -p src/lib "old docs" music; echo hi > notes.txt; ln -s src link',
  'touch data-1.csv data-2.csv "a b.txt" "it\'s (1).txt" .secret src/main.c src/make.sh musing 日本語.txt',
  'printf "echo ran\\n" > run.sh; chmod +x run.sh; HISTCONTROL=ignorespace; unalias -a',
  "PS1='$ '; PS2='> '; history -c; clear",
);

/** Hides what differs from run to run. */
export const tidy = (rows: string[]) =>
  rows
    .map((row) => row.trimEnd().replace(/^(\[\d+\][+-]?) +\d+\b/, '$1 PID'))
    .join('\n')
    .trimEnd()
    .split('\n');
