// Two browsers signed in to one account.
import { aQuestion } from '@mistake-journal/shared/testing';
import type { Page } from '@playwright/test';
import { noise, pullAll } from '../../tests/sync/support/http';
import { button, expect, expectAccessible, field, jpegFile, pickPhotos } from '../support';
import { saveForm, test } from '../support';

const PROMISED = { timeout: 10_000 };

const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
const picture = (page: Page) => button(page, /^Zoom into question image/);
const pictureWidth = (page: Page) =>
  picture(page)
    .locator('img')
    .evaluate((image: HTMLImageElement) => image.naturalWidth);

async function rewrite(page: Page, text: string): Promise<void> {
  await button(page, 'Edit').click();
  await field(page, 'Question').fill(text);
  await saveForm(page);
}

test('check 11: a question made on A is on B within 10 s, with its image and cover', async ({
  page,
  openApp,
  secondDevice,
}) => {
  await openApp();
  const other = await secondDevice();
  await expect(shown(other, 'Synced')).toBeVisible();

  await button(page, 'Add').click();
  await field(page, 'Question').fill('Find the area of the sector.');
  await pickPhotos(page, [jpegFile(await noise(800, 600).jpeg().toBuffer())]);
  // With hiding on, the question arrives as soon but its picture follows the model.
  await button(page, 'Hidden writing').click();
  await page.getByRole('switch', { name: 'Hide handwriting' }).click();
  await button(page, 'Done').click();
  await button(page, 'Cover').click();
  await button(page, 'Add a cover').click();
  await button(page, 'Done').click();
  await saveForm(page);

  const card = button(other, /^Find the area of the sector/);
  await expect(card.locator('img')).toBeVisible(PROMISED);
  await other.context().setOffline(true);
  await card.click();
  await expect.poll(() => pictureWidth(other)).toBe(800);
  const cover = await picture(page).getByTestId('covers').locator('path').getAttribute('d');
  await expect(picture(other).getByTestId('covers').locator('path')).toHaveAttribute('d', cover!);
});

test('the losing side of two concurrent edits can be restored', async ({
  page,
  seed,
  openApp,
  secondDevice,
}) => {
  await seed({ questions: [aQuestion({ text: 'As first written' })] });
  await openApp();
  const other = await secondDevice();
  for (const device of [page, other]) await button(device, /^As first written/).click();

  await page.context().setOffline(true);
  await rewrite(page, 'Written on the phone');
  await rewrite(other, 'Written on the tablet');
  await page.context().setOffline(false);
  await expect(shown(page, 'Written on the tablet')).toBeVisible();
  await expectAccessible(page);

  await button(other, 'Compare').click();
  await expect(shown(other, 'Written on the phone')).toBeVisible();
  await expectAccessible(other);
  await button(other, 'Restore this version').click();
  await expect(shown(page, 'Written on the phone')).toBeVisible();

  await button(page, 'Compare').click();
  await button(page, 'Discard this version').click();
  await button(page, 'Undo').click();
  await button(page, 'Compare').click();
  await expect(shown(page, 'Written on the tablet')).toBeVisible();
  await button(page, 'Discard this version').click();
  await expect(button(other, 'Compare')).toBeHidden();
});

test('a first sync shows its progress, and never "Nothing due"', async ({
  page,
  seed,
  openApp,
}) => {
  await seed({ questions: [aQuestion()] });
  const held = [];
  await page.route('**/sync/pull*', (route) => void held.push(route));
  await openApp();
  await expect(shown(page, 'Fetching your journal…')).toBeVisible();
  await expect(page.getByText(/Nothing due|Synced/)).toHaveCount(0);
  await expect.poll(() => held.length).toBe(1);
  await page.unrouteAll();
  await expect(shown(page, '1 due')).toBeVisible();
});

test('a refused change is kept, shows a toast and can be retried from Today', async ({
  page,
  account,
  openApp,
  consoleWatch,
}) => {
  consoleWatch.allow(/status of 400/);
  await openApp();
  await expect(shown(page, 'Synced')).toBeVisible();
  const error = { code: 'bad_request', message: 'Not today.' };
  await page.route('**/sync/push', (route) => route.fulfill({ status: 400, json: { error } }));
  await button(page, 'Add').click();
  await field(page, 'Question').fill('Refused at first');
  await saveForm(page);
  const toast = shown(page, /not synced\. Not today\./);
  await expect(toast).toBeVisible();

  await page.goBack();
  await expect(shown(page, '1 change on this device only')).toBeVisible();
  await expect(shown(page, 'Not today. Nothing is lost on this device.')).toBeVisible();
  await page.unroute('**/sync/push');
  await page.getByRole('main').getByRole('button', { name: 'Retry' }).click();
  await expect(shown(page, 'Synced')).toBeVisible();
  await expect.poll(async () => (await pullAll(account)).questions).toHaveLength(1);
});

test('changes queued in a tab that is closed are sent by another, and deleting removes the image', async ({
  page,
  context,
  account,
  seed,
  openApp,
}) => {
  await seed({
    questions: [aQuestion({ text: 'Soon gone', imagePaths: ['page.jpg'] })],
    images: { 'page.jpg': await noise().jpeg().toBuffer() },
  });
  await openApp();
  const tab = await context.newPage();
  await tab.goto(page.url());
  await button(tab, /^Soon gone/).click();
  await context.setOffline(true);
  await button(tab, 'Delete').click();
  await expect(shown(page, 'Offline · 1 change saved on this device')).toBeVisible();
  await tab.close();

  await context.setOffline(false);
  await expect.poll(async () => (await account.get('/media/page.jpg')).status).toBe(404);
  expect((await pullAll(account)).questions).toMatchObject([{ deleted: true }]);
});
