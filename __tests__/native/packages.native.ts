import { expect, test } from '@jest/globals';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { ARCHIVES, newPhoneForEachTest, readCatalogue } from './support/phone';
import { until } from './support/tab';

const phone = newPhoneForEachTest();

test('the catalogue describes archives of plain files and folders', () => {
  expect(readCatalogue().map((entry) => entry.id)).toEqual(['zsh', 'jq', 'fish']);
  for (const { url, sizeBytes, sha256 } of readCatalogue()) {
    const archive = readFileSync(join(ARCHIVES, url));
    expect([archive.length, createHash('sha256').update(archive).digest('hex')]).toEqual([sizeBytes, sha256]);
    expect(execFileSync('tar', ['-tzv'], { input: archive, encoding: 'utf8' })).not.toMatch(/^[^d-]/m);
  }
});

test.each([
  ['zsh', 'echo $ZSH_VERSION', '5.9', 'setopt extended_gl\t', /setopt extended_glob$/],
  ['fish', 'echo $version', '3.6.0', 'string repl\t', /string replace$/],
])(
  '%s starts cleanly, completes, and has job control',
  async (shell, asksVersion, version, keys, completed) => {
    phone.installPackage(shell);
    const tab = await phone.open(shell);
    expect(tab.text).toMatch(/^(Welcome to fish.*\n)?.*~ ?[%>]$/);
    expect(await tab.run(asksVersion)).toContain(version);

    await until(() => !tab.pty.hasJobs());

    tab.type(keys);
    await tab.shows(completed);
    tab.type('\x15');
    await tab.ready();
    tab.type('kill -s WIN\t');
    await tab.shows(/kill -s WINCH$/);
    tab.type('\x15');
    await tab.run('echo found > unusual.txt');
    tab.type('cat unu\t');
    await tab.shows(/cat unusual.txt$/);
    tab.type('\r');
    await tab.shows(/^found$/m);

    await tab.ready();
    tab.type("sh -c 'echo go; exec cat -n'\r");
    await tab.shows(/^go$/m);
    tab.type('one\r');
    await tab.shows(/1\s+one/);
    tab.type('\x1a');
    await tab.shows(/suspended|stopped/);
    await tab.ready();
    tab.type('fg\r');
    await tab.shows(/continued|to foreground/);
    tab.type('two\r\x04');
    await tab.shows(/2\s+two/);
    await tab.ready();
    tab.type('exit 5\r');
    expect(await tab.exited()).toBe(5);
  },
);

test('scripts can name an installed shell', async () => {
  for (const shell of ['zsh', 'fish']) phone.installPackage(shell);
  const tab = await phone.open();
  phone.writeHomeFile('z', '#!/bin/zsh\n[[ $1 =~ ^a+$ ]] && cat <<< ${(U)1}');
  phone.writeHomeFile('f', "#!/usr/bin/env fish\nstring replace -r 'a+' (math 6 x 7) $argv | cat");
  expect(await tab.run('./z aa; ./f baa')).toBe('AA\nb42');
});

test('an open shell sees jq come and go, and the home stays', async () => {
  const tab = await phone.open();
  await tab.run(`echo '{"name":"Ada"}' > user.json`);
  phone.installPackage('jq');
  expect(await tab.run(`jq -r '.name | sub("a$"; "am"), (2 | sqrt | floor)' user.json | cat`)).toBe(
    'Adam\n1',
  );

  rmSync(join(phone.folder, 'data/packages/jq'), { recursive: true });
  phone.driver.module.linkCommands();
  expect(await tab.run('hash -r; jq; ls | cat')).toBe('bash: jq: command not found\nuser.json');
});
