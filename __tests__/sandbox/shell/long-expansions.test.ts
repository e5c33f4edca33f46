import { describe, expect, test } from '@jest/globals';

import { inSandbox, testAgainstBash } from '../oracle';

const LONG_TEXT = 'printf -v x %1200s; x=${x// /aé b:}';

describe('an expansion that is done in parts gives what bash gives', () =>
  testAgainstBash(
    [
      'set -- $x; echo $# "$1" "${@: -2}"',
      'IFS=": "; set -- "<"$x">" ${x}; echo $#; printf "%s\\n" "$@" | cksum',
      'IFS=é; set -- $x; echo $#; printf "%s\\n" "$@" | cksum',
      'echo "${x//é/<&>}" "${x//[ab]}" "${x//b?a/-}" | cksum',
      'x+=z; y=${x/[z]/!}; echo "${y: -3}" ${#y}',
      'a=("$x" $x); printf "%s\\n" "${a[@]//a/c}" "${a[@]#?}" "${a[@]@Q}" | cksum',
    ].map((script) => `${LONG_TEXT}; ${script}`),
  ));

test.each([': $x', ': "${x//a/b}"', ': "${a[@]#?}"'])('`%s` can be stopped on its way', (command) => {
  const script = `printf -v x %20000s; x=\${x// /a bcdefghijk }; a=($x); (${command}; echo finished) & sleep 0.0005; kill -KILL $!`;
  expect(inSandbox(script).stdout).toBe('');
  expect(inSandbox(script.replace('kill -KILL', 'wait')).stdout).toBe('finished\n');
});

describe('a command in a subscript that arrives in a value', () => {
  test.each(['sleep 1', 'while :; do :; done', 'echo $((x))'])('is refused if it is `%s`', (command) => {
    const { stdout, stderr } = inSandbox(`x='a[$(${command})]'; : $((x))\npgrep -c 'bash|sleep'; :`);
    expect(stderr).toContain('a command that waits or runs long is not available here');
    expect(stdout).toBe('1\n');
  });

  test('may end the shell that is waiting for it', () => {
    expect(inSandbox(`x='a[$(kill $$)]'; echo $((x)); echo on`)).toMatchObject({ stdout: '', status: 143 });
  });
});
