import { terminalOn } from '../../scripts/terminal/page-terminal';
import { expect, test } from './app';

/** A piece of the top-level code of one module of each heavy part. */
const HEAVY_PARTS = {
  entries: String.raw`{\"syntax\":`,
  questions: String.raw`[[\"which\"`,
  search: '{spellings:[[',
  weeks: String.raw`\"scenarios\":[`,
  xterm: 'Macintosh","MacIntel',
  sandbox: 'HUP INT QUIT',
  prompt: String.raw`[^\x02]*\x02?`,
};

async function evaluatedDuring(page, act) {
  await page.coverage.startJSCoverage({ resetOnNavigation: false });
  await act();
  const scripts = await page.coverage.stopJSCoverage();
  const { source, functions } = scripts.findLast(({ url }) => url.includes('/entry-'));
  const ranges = functions.flatMap((each) => each.ranges);
  return Object.keys(HEAVY_PARTS).filter((part) => {
    const at = source.indexOf(HEAVY_PARTS[part]);
    expect(at, part).toBeGreaterThan(0);
    const around = ranges.filter(({ startOffset, endOffset }) => startOffset <= at && at < endOffset);
    return around.sort((a, b) => b.startOffset - a.startOffset)[0].count > 0;
  });
}

const now = '2027-01-06T12:00';

test('a launch evaluates nothing heavy', async ({ app, page }) => {
  expect(await evaluatedDuring(page, () => app.open('/', { now }))).toEqual([]);
});

test('a quiz evaluates the questions, and the Weekly tab the weeks', async ({ app, page }) => {
  const parts = await evaluatedDuring(page, async () => {
    await app.open('/', { now });
    await app.tab('Weekly');
    await app.tab('Learn');
    await app.button(/^Classic Quiz/).click();
    await expect(app.text('1 / 10')).toBeVisible();
  });
  expect(parts.filter((part) => part !== 'entries')).toEqual(['questions', 'weeks']);
});

test('a look-up evaluates the search index and the entries', async ({ app, page }) => {
  const parts = await evaluatedDuring(page, async () => {
    await app.open('/dictionary');
    await page.getByLabel('Search commands').fill('tar');
    await app.button(/^tar, /).click();
    await expect(app.text('Syntax')).toBeVisible();
  });
  expect(parts).toEqual(['entries', 'search']);
});

test('the Terminal evaluates xterm and the sandbox', async ({ app, page }) => {
  const parts = await evaluatedDuring(page, () => app.open('/terminal').then(terminalOn(page).idle));
  expect(parts).toEqual(['xterm', 'sandbox', 'prompt']);
});
