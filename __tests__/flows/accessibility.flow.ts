import AxeBuilder from '@axe-core/playwright';

import { settingsFormat } from '../../lib/appearance/settings';
import { THEMES } from '../../lib/appearance/themes';
import { expect, test } from './app';
import { answerOne, goOn, playToEnd, startDaily } from './quiz-player';

const PATHS = [
  '/',
  '/dictionary',
  '/terminal',
  '/weekly',
  '/profile',
  '/command/git',
  '/explain?line=ls -l | wc',
  '/compare',
  '/compare/ss-netstat-lsof-nmap',
  '/practice',
  '/review',
  '/levels',
  '/levels/Novice',
  '/history',
  '/settings',
  '/pro',
  '/packages',
  '/about',
  '/nowhere',
];

async function expectAccessible(page, where) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
      where,
    )
    .toEqual([]);
  expect
    .soft(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth), `${where} overflows`)
    .toBe(0);
}

const SIZES = [
  [360, 740],
  [390, 844],
  [1024, 768],
  [844, 390],
];

for (const [index, theme] of Object.keys(THEMES).entries()) {
  const [width, height] = SIZES[index];
  test(`axe finds nothing serious on any screen in ${theme} at ${width}×${height}`, async ({ page, app }) => {
    test.setTimeout(400_000);
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.open('/', {
      now: '2027-03-10T12:00Z',
      stored: { settings: { ...settingsFormat.initial, theme } },
    });
    await startDaily(app);
    for (const correct of [true, false, true, false]) {
      await app.button('Check').waitFor();
      await expectAccessible(page, 'a question');
      await answerOne(page, app, correct);
      await app.button('Next').click({ trial: true });
      await expectAccessible(page, 'feedback');
      await goOn(app);
    }
    await app.button('Back').click();
    await expectAccessible(page, 'a sheet');
    await app.button('Keep going').click();
    await playToEnd(page, app);
    await expectAccessible(page, 'results');
    for (const path of PATHS) {
      await app.restart(path);
      await expectAccessible(page, path);
    }
  });
}
