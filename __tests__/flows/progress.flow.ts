import { shiftDate } from '../../lib/calendar/date-key';
import { expect, test } from './app';
import { playToEnd, progressWith, startDaily } from './quiz-player';

const NOW = '2027-03-10T12:00Z';

for (const [lastActiveDate, before, after] of [
  ['2027-03-09', '4 days', '5 days'],
  ['2027-03-07', '0 days', '1 day'],
]) {
  test(`check 5: a streak of 4, last active ${lastActiveDate}, becomes ${after}`, async ({ page, app }) => {
    await app.open('/', {
      now: NOW,
      stored: progressWith({ streak: { count: 4, longest: 4, lastActiveDate } }),
    });
    await expect(app.button(/^Streak/)).toContainText(`${before}Not yet today`);
    await app.button(/^Classic Quiz/).click();
    await playToEnd(page, app, () => false);
    await app.button('Home').click();
    await expect(app.button(/^Streak/)).toContainText(`${after}Today counts`);
  });
}

test('a journey from 0 XP to Expert shows each level once, and fills History', async ({ page, app }) => {
  test.setTimeout(900_000);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open('/history', { now: NOW });
  await expect(app.text('Your history starts with one quiz')).toBeVisible();
  await app.button('Back').click();

  const banners = [];
  for (let day = 0; day < 32; day += 1) {
    await app.setClock(`${shiftDate('2027-03-10', day)}T12:00Z`);
    // Coming back to the app is enough for it to see the new day.
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await startDaily(app);
    await playToEnd(page, app);
    await expect(app.text('+250 XP')).toBeVisible();
    banners.push(...(await app.text(/^You reached/).allTextContents()).map((text) => [day + 1, text]));
    await app.button('Home').click();
    await expect(app.text(/^You reached/)).toHaveCount(0);
  }
  expect(banners).toEqual([
    [2, 'You reached Novice'],
    [6, 'You reached Intermediate'],
    [16, 'You reached Advanced'],
    [32, 'You reached Expert'],
  ]);

  await app.restart('/levels');
  await expect(app.button(/^Expert/)).toContainText('Reached 10 Apr 2027');
  await expect(app.text('Your recent pace is 250 XP a day.')).toBeVisible();
  await app.restart('/history');
  await expect(app.text('32 days')).toBeVisible();
  await expect(app.text('3,500 XP')).toBeVisible();
  await app.button(/^Daily Challenge.*Yesterday/).click();
  await expect(app.text('Correct')).toHaveCount(8);
});

test('a level reached just before a kill is announced at the next launch, once', async ({ page, app }) => {
  const awards = [{ serial: 1, key: 'weekly:big', source: 'weekly', date: '2027-03-10', xp: 510 }];
  await app.open('/', {
    now: NOW,
    stored: progressWith({ lastSerial: 1, awards, levelDates: { Novice: '2027-03-10' } }),
  });
  await expect(page.getByRole('alert')).toContainText('You reached Novice');
  await app.restart();
  await expect(app.text('990 XP to Intermediate')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test("the daily goal is the learner's to choose, and a level's path leads to practice", async ({
  app,
  page,
}) => {
  await app.open();
  await app.button(/^Daily goal/).click();
  await page.getByRole('radio', { name: '100 XP' }).click();
  await expect(app.text('0/100 XP')).toBeVisible();
  await app.button(/^Beginner/).click();
  await app.button(/^Advanced/).click();
  await app.button('Practise the next commands').click();
  await app.button('Start the questions').click();
  await expect(app.text('Practice: Advanced commands')).toBeVisible();
});

test('a damaged record is replaced by its good copy, and the user is told', async ({ page, app }) => {
  const { progress } = progressWith({ streak: { count: 4, longest: 4, lastActiveDate: '2027-03-10' } });
  await app.open('/', { now: NOW, stored: { progress: '{"version":1,"rev', 'progress.spare': progress } });
  await expect(page.getByRole('alert')).toContainText('The last good copy is in use');
  await expect(app.text('4 days')).toBeVisible();
});

test('a full disk is shown, and the change is saved once there is room', async ({ page, app }) => {
  await app.open('/command/ls');
  await page.evaluate(() => {
    for (let size = 1 << 22, count = 0; size >= 1; count += 1) {
      try {
        localStorage.setItem(`filler${count}`, 'x'.repeat(size));
      } catch {
        size >>= 1;
      }
    }
  });
  await app.button('Bookmark').click();
  await expect(page.getByRole('alert')).toContainText('not saved yet');
  await page.evaluate(() => localStorage.removeItem('filler0'));
  await expect(page.getByRole('alert')).toHaveCount(0);
  await app.restart('/command/ls');
  await expect(app.button('Remove bookmark')).toBeVisible();
});
