import { aQuestion } from '@mistake-journal/shared/testing';
import sharp from 'sharp';
import { addTypedQuestion, button, expect, expectAccessible, field, test } from '../support';

const synced = (page) => expect(page.getByText('Synced')).toBeVisible();
const atSignIn = (page) => expect(field(page, 'Pairing code')).toBeVisible();
const textsOn = async (account) =>
  (await account.get('/sync/pull?since=0')).body.questions.map(({ text }) => text).sort();

async function choose(page, setting) {
  await page.goto('/settings');
  await button(page, setting).click();
  return page.getByRole('dialog');
}

async function enterCode(page, code) {
  await field(page, 'Pairing code').fill(code);
  await button(page, 'Sign in').click();
  await synced(page);
}

/** Every key in the browser's database that names the account. */
const storedKeysOf = (page, { user }) =>
  page.evaluate(async (id) => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const [{ name }] = await indexedDB.databases();
    const db = await result(indexedDB.open(name));
    const stores = [...db.objectStoreNames].map((store) =>
      db.transaction(store).objectStore(store),
    );
    const keys = await Promise.all(stores.map((store) => result(store.getAllKeys())));
    return keys.flat().filter((key) => key.includes(id) && !key.startsWith('erase/'));
  }, user.id);

test.beforeEach(async ({ seed, openApp, page, consoleWatch }) => {
  consoleWatch.allow(/status of 401/);
  const create = { width: 200, height: 100, channels: 3, background: 'white' };
  const images = { 'page.jpg': await sharp({ create }).jpeg().toBuffer() };
  await seed({ questions: [aQuestion({ text: 'Mine', imagePaths: ['page.jpg'] })], images });
  await openApp();
  await synced(page);
});

test('"Link a device" signs another device in to the same account', async ({ page, browser }) => {
  const sheet = await choose(page, 'Link a device');
  const code = await sheet.getByText(/^\w{5}-\w{5}$/).textContent();
  await expectAccessible(page);
  const tablet = await browser.newPage();
  await tablet.goto('/');
  await enterCode(tablet, code);
  await expect(tablet.getByText('Mine')).toBeVisible();
  await tablet.close();
});

test('sign-out counts unsynced changes and keeps them, out of the next account’s sight', async ({
  page,
  server,
  account,
}) => {
  await page.route('**/sync/push', (route) => route.abort());
  await addTypedQuestion(page, { Question: 'Unsent' });
  const sheet = await choose(page, 'Sign out');
  await expect(sheet.getByText(/1 change not yet synced/)).toBeVisible();
  const revoked = page.waitForResponse('**/auth/session');
  await button(sheet, 'Sign out anyway').click();
  expect((await revoked).status()).toBe(204);
  await atSignIn(page);
  await expect(button(page, 'Continue offline')).toBeHidden();
  await page.unrouteAll();

  const next = await server.signIn();
  await enterCode(page, await server.pairingCode(next.name));
  await expect(page.getByText('Nothing due — add a question')).toBeVisible();
  await button(await choose(page, 'Sign out'), 'Sign out').click();

  await enterCode(page, await server.pairingCode(account.name));
  expect(await textsOn(account)).toEqual(['Mine', 'Unsent']);
  expect(await textsOn(next)).toEqual([]);
});

test('sign-out reaches every tab, and can remove the journal from the device', async ({
  page,
  context,
  account,
}) => {
  const tab = await context.newPage();
  await tab.goto('/');
  await synced(tab);
  const sheet = await choose(page, 'Sign out');
  await sheet.getByRole('switch', { name: 'Remove it from this device' }).click();
  await button(sheet, 'Sign out').click();
  await atSignIn(tab);
  await page.reload();
  await atSignIn(page);
  expect(await storedKeysOf(page, account)).toEqual([]);
  expect(await textsOn(account)).toEqual(['Mine']);
});

test('after a 401 the journal carries on offline, and syncs at the next sign-in', async ({
  page,
  server,
  account,
}) => {
  await account.delete('/auth/other-sessions');
  await atSignIn(page);
  await page.reload();
  await button(page, 'Continue offline').click();
  await addTypedQuestion(page, { Question: 'Written offline' });
  await button(page, 'Back').click();
  await expect(page.getByText(/Changes stay on this device/)).toBeVisible();
  await button(page, 'Sign in').click();
  await enterCode(page, await server.pairingCode(account.name));
  expect(await textsOn(account)).toEqual(['Mine', 'Written offline']);
});

test('a link for another account asks first, and other tabs keep to their own', async ({
  page,
  context,
  server,
  account,
}) => {
  const other = await server.signIn();
  const tab = await context.newPage();
  const followLink = async () => tab.goto(`/sign-in#code=${await server.pairingCode(other.name)}`);
  await followLink();
  await expect(tab.getByText(`Switch to the account “${other.name}”?`)).toBeVisible();
  await expectAccessible(tab);
  await button(tab, 'Cancel').click();
  await expect(tab.getByText('Mine')).toBeVisible();
  await followLink();
  await button(tab, 'Switch account').click();
  await synced(tab);
  await addTypedQuestion(tab, { Question: 'Theirs' });
  await addTypedQuestion(page, { Question: 'Also mine' });
  await expect.poll(() => textsOn(account)).toEqual(['Also mine', 'Mine']);
  await expect.poll(() => textsOn(other)).toEqual(['Theirs']);

  // The journal that was switched from goes with its account too.
  await page.close();
  await account.delete('/account');
  await tab.goto('/');
  await expect.poll(() => storedKeysOf(tab, account)).toEqual([]);
  await synced(tab);
});

test('deleting the account asks first, then clears the server and every device', async ({
  page,
  account,
  secondDevice,
}) => {
  const tablet = await secondDevice();
  await synced(tablet);
  await expect
    .poll(() => storedKeysOf(tablet, account))
    .toContainEqual(expect.stringContaining('page.jpg'));
  const sheet = await choose(page, 'Delete account');
  expect(await textsOn(account)).toEqual(['Mine']);
  await button(sheet, 'Delete everything').click();

  for (const device of [page, tablet]) {
    await expect(device.getByText(/The account has been deleted/)).toBeVisible();
    await expect.poll(() => storedKeysOf(device, account)).toEqual([]);
  }
  expect((await account.get('/sync/pull?since=0')).body.error.code).toBe('account_deleted');
});

test('a device that had signed out erases the journal once the account is deleted', async ({
  page,
  account,
}) => {
  const asked = page.waitForResponse('**/standing');
  await button(await choose(page, 'Sign out'), 'Sign out').click();
  expect(await (await asked).json()).toEqual({ deleted: false });
  expect(await storedKeysOf(page, account)).not.toEqual([]);
  await expect(page.getByText(/has cleared/)).toBeHidden();

  await account.delete('/account');
  await page.reload();
  await expect(page.getByText(/The account has been deleted/)).toBeVisible();
  await expect.poll(() => storedKeysOf(page, account)).toEqual([]);
});

test('a journal moves into a new account, once that has been named', async ({
  page,
  server,
  account,
}) => {
  await expect
    .poll(() => storedKeysOf(page, account))
    .toContainEqual(expect.stringContaining('page.jpg'));
  const fresh = await server.signIn();
  await button(await choose(page, 'Move to another server'), 'Continue').click();
  await field(page, 'Pairing code').fill(await server.pairingCode(fresh.name));
  await button(page, 'Sign in').click();
  await expect(page.getByText(`Move your journal into the account “${fresh.name}”?`)).toBeVisible();
  expect(await textsOn(fresh)).toEqual([]);
  await button(page, 'Move my journal').click();
  await synced(page);
  expect(await textsOn(fresh)).toEqual(['Mine']);
  await expect.poll(async () => (await fresh.get('/media/page.jpg')).status).toBe(200);
});
