import { startOpenIdServer, startTestServer } from '@mistake-journal/api/testing';
import { WEB_BUILD } from '../../scripts/lib/paths';
import { button, expect, expectAccessible, field, test } from '../support';

const today = (page) => page.getByRole('heading', { name: 'Today' });

test('the printed link signs in, leaves the address bar, and is not needed again', async ({
  page,
  openApp,
}) => {
  await openApp();
  await expect(today(page)).toBeVisible();
  expect(page.url()).not.toContain('code');
  await page.reload();
  await expect(today(page)).toBeVisible();
});

test('a link that is used up says so to a browser that is signed in', async ({
  page,
  server,
  consoleWatch,
}) => {
  consoleWatch.allow(/status of 401/);
  const link = `/sign-in#code=${await server.pairingCode('Twice')}`;
  await page.goto(link);
  await expect(today(page)).toBeVisible();
  await page.goto(link);
  await expect(page.getByText(/That sign-in link has been used/)).toBeVisible();
  await expect(today(page)).toBeVisible();
});

test('a browser that has evicted the journal says so, open or reopened', async ({
  page,
  context,
  server,
  openApp,
  consoleWatch,
}) => {
  // idb leaves a read's promise unhandled when the browser closes the database under it.
  consoleWatch.allow(/^Uncaught: $/);
  await openApp();
  await expect(page.getByText('Synced')).toBeVisible();
  const browser = await context.newCDPSession(page);
  const evict = () =>
    browser.send('Storage.clearDataForOrigin', {
      origin: server.url,
      storageTypes: 'indexeddb,local_storage,cache_storage,service_workers',
    });
  await evict();
  await expect(page.getByText(/has cleared its copy of your journal/)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/has cleared its copy of your journal/)).toBeVisible();

  await button(page, 'Start on this device').click();
  await expect(today(page)).toBeVisible();
  await evict();
  await expect(page.getByText(/If you exported it/)).toBeVisible();
});

test('a link pasted over Sign-in signs in too', async ({ page, openApp }) => {
  await page.goto('/');
  await expect(field(page, 'Pairing code')).toBeVisible();
  await openApp();
  await expect(today(page)).toBeVisible();
  expect(page.url()).not.toContain('code');
});

test('Sign-in shows no provider that is off, says why a link failed, then takes a good code', async ({
  page,
  server,
  consoleWatch,
}) => {
  consoleWatch.allow(/status of 401/);
  await page.goto('/sign-in#code=WRONG');
  await expect(page.getByText(/That sign-in link has been used/)).toBeVisible();
  await expect(page.getByText(/Apple|Google/)).toHaveCount(0);
  await expectAccessible(page);

  await field(page, 'Pairing code').fill((await server.pairingCode('Sam')).toLowerCase());
  await page.keyboard.press('Enter');
  await expect(today(page)).toBeVisible();
});

test('with no connection it says "Connect to sign in", until there is one', async ({ page }) => {
  await page.route('**/auth/**', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText('Connect to sign in')).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByText('Connect to sign in')).toBeHidden();
});

test('Google signs a browser in, and its answer is of no use to another', async ({
  page,
  server,
  browser,
}) => {
  const google = await startOpenIdServer();
  const env = {
    MONGODB_URI: server.mongoUri,
    GOOGLE_ISSUER: google.url,
    GOOGLE_WEB_CLIENT_ID: 'web',
  };
  const withGoogle = await startTestServer({ env, webFolder: WEB_BUILD });
  const stranger = await browser.newPage();
  try {
    await page.goto(withGoogle.url);
    const redirect = page.waitForResponse(`${google.url}/authorize?*`);
    await button(page, 'Continue with Google').click();
    await expect(page.getByText('Synced')).toBeVisible();
    expect(page.url()).not.toContain('id_token');

    await stranger.goto((await redirect).headers().location);
    await expect(field(stranger, 'Pairing code')).toBeVisible();
  } finally {
    await Promise.all([page.close(), stranger.close()]);
    await withGoogle.dispose();
    google.stop();
  }
});
