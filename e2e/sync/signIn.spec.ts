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

test('a link pasted over Sign-in signs in too', async ({ page, openApp }) => {
  await page.goto('/');
  await expect(field(page, 'Pairing code')).toBeVisible();
  await openApp();
  await expect(today(page)).toBeVisible();
  expect(page.url()).not.toContain('code');
});

test('Sign-in says which providers are off and why a code failed, then takes a good one', async ({
  page,
  server,
  consoleWatch,
}) => {
  consoleWatch.allow(/status of 401/);
  await page.goto('/sign-in#code=WRONG');
  await expect(page.getByText(/That code is wrong/)).toBeVisible();
  await expect(
    page.getByText('This server has not set up sign-in with Apple or Google.'),
  ).toBeVisible();
  await expect(button(page, 'Continue with Google')).toBeDisabled();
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
