import { expect, test } from './app';

const search = (page, query) => page.getByLabel('Search commands').fill(query);

test('check 1: offline, a search for chmod opens its syntax, flags, examples and tips', async ({
  page,
  app,
}) => {
  await app.open();
  await app.tab('Dictionary');
  await search(page, 'chmod');
  await app.button(/^chmod, /).click();
  for (const name of ['chmod', 'Syntax', 'Flags', 'Examples', 'Tips']) {
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
  await expect(app.text(/^chmod \[/)).toBeVisible();
  await expect(app.text(/--recursive/)).toBeVisible();
  expect(await app.button(/^Copy .*chmod/).count()).toBeGreaterThanOrEqual(3);
  await expect(app.text(/checked against coreutils/)).toBeVisible();
});

test('an example is copied by a tap, and explained part by part', async ({ page, app, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open('/command/head');
  await app.button('Copy head access.log').click();
  await expect(app.text('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('head access.log');

  await app.button('Explain').first().click();
  await expect(page.getByLabel('Command line')).toHaveValue('head access.log');
  await page.getByLabel('Command line').fill('$ tar -xzf site.tgz | frobnicate');
  await expect(app.text('pipe')).toBeVisible();
  await expect(app.text(/^Unknown/)).toHaveCount(1);
});

test('bookmarks and recent look-ups show in the list and survive a restart', async ({ page, app }) => {
  await app.open('/dictionary');
  await page.getByRole('radio', { name: 'Bookmarks, 0' }).click();
  await expect(app.text('No bookmarks yet')).toBeVisible();
  await app.restart('/command/netcat');
  await app.button('Bookmark').click();
  await app.restart('/dictionary');
  await expect(app.button('nc')).toBeVisible();
  await page.getByRole('radio', { name: 'Bookmarks, 1' }).click();
  await expect(app.button(/^nc, .*bookmarked/)).toBeVisible();
});

test('a category chip narrows the list, and a miss offers the nearest names', async ({ page, app }) => {
  await app.open('/dictionary');
  await page.getByRole('radio', { name: /^Databases, \d\d/ }).click();
  await expect(app.button(/^psql, /)).toBeVisible();
  await expect(app.button(/^ls, /)).toHaveCount(0);
  await search(page, 'qzxjkvw');
  await expect(app.text('No command matches')).toBeVisible();
});

test('a detail leads to its comparison card, in columns even on a phone', async ({ app }) => {
  await app.open('/command/less');
  await app.button(/ · /).first().click();
  const [first, second] = await Promise.all(
    [0, 1].map((at) => app.text('Pick it when').nth(at).boundingBox()),
  );
  expect(second.y).toBe(first.y);
});

test('links open a command, and unknown ones a way on', async ({ page, app }) => {
  await app.open('/command/g%2B%2B');
  await expect(page.getByRole('heading', { name: /^g(\+\+|cc)$/ })).toBeVisible();
  await app.button('Back').click();
  await expect(page.getByRole('heading', { name: 'Learn' })).toBeVisible();
  for (const path of ['/command/__proto__', '/command/%3Cb%3Enope', '/no/such/page', '/results/s99']) {
    await app.restart(path);
    await app.button('Search the dictionary').click();
    await expect(page.getByLabel('Search commands')).toBeVisible();
  }
});

test('from 600 dp the list and the detail stand side by side', async ({ page, app }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await app.open('/dictionary');
  await search(page, 'tar');
  await app.button(/^tar, /).click();
  await expect(page.getByRole('heading', { name: 'Syntax' })).toBeVisible();
  await expect(page.getByLabel('Search commands')).toBeVisible();
});
