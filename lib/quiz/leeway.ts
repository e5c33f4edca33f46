// What a careful person adds out of habit. It means something, so grading does not equate it, but the task still gets done.
import type { IsHarmless } from '@/lib/command-line/grade';
import { nameSet } from '@/lib/command-line/habits';
import { findCommand } from '@/lib/dictionary/catalog';

import type { Question } from './question';

/** Commands, the flags or operands that do no harm there (as keys of facts), and words of a task that they would go against. */
const HABITS: [commands: Set<string>, keys: string[], unless?: RegExp][] = [
  [
    nameSet('bzip2 chgrp chmod chown cp cpio gzip ln mkdir mv rm rmdir rsync shred tar xz zstd'),
    ['-v'],
    /quiet|silent/,
  ],
  [nameSet('apt apt-get dnf yum zypper'), ['-y']],
  [nameSet('df du free'), ['-h'], /bytes|blocks|sort|order|largest|biggest/i],
  [nameSet('ss netstat iptables tcpdump'), ['-n']],
  [nameSet('ss netstat'), ['-p']],
  [nameSet('mkdir'), ['-p'], /fail/],
  [nameSet('rm'), ['-f'], /ask|confirm/],
  [nameSet('ln'), ['-n']],
  [nameSet('read'), ['-r']],
  [nameSet('dd'), ['status=\nprogress']],
  [nameSet('rg'), ['.']],
  [nameSet('rsync'), ['-z', '-P', '--progress']],
  [nameSet('curl'), ['-s', '-S', '-L'], /progress|redirect/],
  [nameSet('find'), ['-type\nf'], /director(?:y|ies) (?:named|under)|link|everything|anything/],
];

/** Under sudo these act for root, and no longer for you. */
const PERSONAL = nameSet('bash crontab env git gpg id npm passwd pip python sh ssh su sudo tee whoami');
const OFTEN_NEEDS_ROOT = nameSet('chgrp chmod chown docker journalctl logrotate lsof netstat nmap ss');

const mayRunAsRoot = (commandId: string) =>
  OFTEN_NEEDS_ROOT.has(commandId) ||
  (!PERSONAL.has(commandId) &&
    findCommand(commandId)?.examples.some(({ code }) => code.startsWith(`sudo ${commandId}`)));

export const leewayFor =
  ({ commandId, prompt }: Question): IsHarmless =>
  (command, { role, key }) =>
    role === 'command'
      ? key === 'sudo' && Boolean(mayRunAsRoot(commandId))
      : HABITS.some(
          ([commands, keys, unless]) => commands.has(command) && keys.includes(key) && !unless?.test(prompt),
        );
