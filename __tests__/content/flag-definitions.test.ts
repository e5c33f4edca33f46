import { expect, test } from '@jest/globals';

import { flagDefinitions } from '@/scripts/content/manuals/flag-definitions';

test.each([
  ['  -a, --all\n      Show all.', ['-a, --all']],
  ['  -w, --width=COLS   Set the width.', ['-w, --width=']],
  ['  -m, --max-time <seconds>', ['-m, --max-time=']],
  ['  -F, --classify[=WHEN]', ['-F, --classify']],
  ['  -t number\n  --tries=number\n      Retry.', ['-t, --tries=']],
  ['  -c, -C NUM', ['-c', '-C=']],
  ['  -s, --signoff, --no-signoff', ['-s, --signoff', '--no-signoff']],
  ['  -q      Be quiet.\n  --loud', ['-q', '--loud']],
  ['  -v is described further down', []],
  ['  -a, --all\n\n  -a FILE', ['-a, --all']],
])('%j defines %j', (manual, definitions) => {
  expect(flagDefinitions(manual)).toEqual(definitions);
});
