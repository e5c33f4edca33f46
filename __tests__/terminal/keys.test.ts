import { describe, expect, test } from '@jest/globals';

import { simulatedTab } from '@/scripts/terminal/virtual-tab';

import { scripts } from './keys';
import screens from './keys/bash-screens.json';
import { COLS, ROWS, SETTLE_MS, SETUP, tidy } from './keys/script';

describe.each(Object.entries(scripts))('the same screen as real bash: %s', (_group, cases) => {
  test.each(Object.entries(cases))('%s', (name, keys) => {
    const tab = simulatedTab({ cols: COLS, rows: ROWS });
    const shown = tab.type(['mkdir /tmp/keys; cd /tmp/keys\r', ...SETUP, ...keys], SETTLE_MS);
    // The last line of a tab whose shell has ended is the app's own.
    expect(tidy(shown.filter((row) => !row.startsWith('[exited code')))).toEqual(screens[name]);
  });
});
