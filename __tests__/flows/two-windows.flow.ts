import { expect, test } from './app';

test('a second browser tab takes over, and neither loses what the other saved', async ({
  app,
  page,
  origin,
}) => {
  await app.open('/command/ls');
  await page.context().setOffline(false);
  const second = await page.context().newPage();
  await second.goto(`${origin}/command/tar`);
  await second.getByRole('button', { name: 'Bookmark', exact: true }).click();

  await app.button('Use it here').click();
  await app.button('Bookmark').click();
  await expect(second.getByText('In use in another browser tab')).toBeVisible();
  const bookmarked = async () => (await app.stored('shelf')).bookmarks.map(({ commandId }) => commandId);
  await expect.poll(bookmarked).toEqual(['tar', 'ls']);
});
