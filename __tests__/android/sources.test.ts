import { execFileSync } from 'node:child_process';

import { expect, test } from '@jest/globals';

const SCRIPT = '. scripts/native/common.sh; . scripts/native/sources.sh; newest_revision "$@"';

test.each([
  ['5.2.15-2', ['5.2.15-2'], '5.2.15-2'],
  ['1:1.35.0-4+deb12u1', ['1:1.35.0-4+deb12u10', '1:1.35.0-4+deb12u2'], '1:1.35.0-4+deb12u10'],
  ['1.6-2.1', ['1.6-2.1', '1.7.1-6', '1.6-2.1+deb12u1'], '1.6-2.1+deb12u1'],
  ['1.6-2.1+deb12u3', ['1.6-2.1+deb12u2'], ''],
  ['5.9-4', ['5.9.1-1', '1:5.9-5'], ''],
  ['5.9-4', [], ''],
])('the native build, asked for %s and offered %j, takes "%s"', (pinned, offered, taken) => {
  expect(execFileSync('bash', ['-c', SCRIPT, 'bash', pinned, ...offered], { encoding: 'utf8' }).trim()).toBe(
    taken,
  );
});
