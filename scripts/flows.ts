// Exports the web build and runs the browser flows against it. Arguments go to Playwright.
import { spawnSync } from 'node:child_process';

import { chromiumPath } from './browser';

function run(command: string, args: string[]) {
  const { status } = spawnSync(command, args, { stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

if (chromiumPath) {
  run('pnpm', ['-s', 'export:web']);
  run('playwright', ['test', ...process.argv.slice(2)]);
} else if (process.env.CI === 'true') {
  console.error('The browser flows need Chromium on PATH.');
  process.exitCode = 1;
} else {
  console.log('Skipped the browser flows: Chromium is not on PATH.');
}
