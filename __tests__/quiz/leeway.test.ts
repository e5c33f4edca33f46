import { expect, test } from '@jest/globals';

import { markAnswer } from '@/lib/quiz/marking';

const mark = (commandId, answer, given, prompt = 'Do it.') =>
  markAnswer({ commandId, kind: 'typeCommand', prompt, answers: [answer] }, given);

test.each([
  ['tar', 'tar -czf a.tgz a', 'tar czvf a.tgz a', '-v'],
  ['apt', 'apt install git', 'sudo apt install -y git', 'sudo or -y'],
  ['chgrp', 'chgrp staff a', 'sudo chgrp staff a', 'sudo'],
  ['find', "find . -name '*.c'", "find . -type f -name '*.c'", '-type f'],
])('a habit of %s is right, with a note', (commandId, answer, given, spare) => {
  expect(mark(commandId, answer, given)).toEqual({
    verdict: 'right',
    remark: expect.stringContaining(`call for ${spare}.`),
  });
});

test.each([
  ['grep', 'grep a f', 'grep -v a f'],
  ['tar', 'tar -czvf a.tgz a', 'tar -czf a.tgz a'],
  ['crontab', 'crontab -l', 'sudo crontab -l'],
  ['apt', 'apt install git', 'sudo -u bob apt install git'],
  ['find', 'find . -type d', 'find . -type d -type f'],
  ['find', "find . -name '*.c'", "find . ! -type f -name '*.c'"],
  ['rm', 'rm -ri a', 'rm -rif a', 'Delete a, asking about each file.'],
  ['rm', 'rm -r a', 'rm -rf a b'],
])('%s: %s is not done by %s', (commandId, answer, given, ...prompt) => {
  expect(mark(commandId, answer, given, prompt[0]).verdict).toBe('wrong');
});

test('a wrong answer is told about the real fault, not the habit', () => {
  expect(mark('cp', 'cp a b', 'cp -v b a').remark).toBe('Order matters here: a comes before b.');
});
