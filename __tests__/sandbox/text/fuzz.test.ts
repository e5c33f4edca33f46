import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

import { encode } from '@/lib/sandbox/bytes';
import { freshDisk } from '@/lib/sandbox/fs/fresh-disk';
import { plant } from '@/lib/sandbox/fs/seed';
import { Simulation } from '@/lib/sandbox/run-script';

import { FILES } from './fixtures';
import { awkProgram, damaged, jqFilter, sedScript } from './grammars';

describe('a damaged program never throws', () => {
  test.each([
    ['sed', sedScript, FILES.words],
    ['awk', awkProgram, FILES.left],
    ['jq', jqFilter, FILES.users],
  ])('%s', (tool, programs, input) => {
    const machine = new Simulation((host) => freshDisk(host, { home: false }));
    plant(machine.disk, '/tmp', [{ path: 'input', type: 'file', content: encode(input) }]);
    fc.assert(
      fc.property(damaged(programs), (program) => {
        const { stderr } = machine.run(`${tool} "$PROGRAM" /tmp/input`, {
          env: { PROGRAM: program },
          stepLimit: 20_000,
        });
        expect(stderr).not.toContain('internal error');
      }),
      { seed: 3, numRuns: 1000 },
    );
  });
});
