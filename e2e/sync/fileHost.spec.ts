// A student with no server: the web build in a sub-folder of a plain file host.
import { startTestServer } from '@mistake-journal/api/testing';
import { examPhoto } from '../capture/exam';
import { gradeButton, reflect, shown, TEXTS } from '../review/session';
import { addTypedQuestion, button, expect, expectAccessible, field } from '../support';
import { pickPhotos, saveForm, signInByLink, test as base } from '../support';
import { startFileHost } from '../support/fileHost';

const test = base.extend({
  host: async ({ consoleWatch: _ }, use) => {
    const host = await startFileHost();
    await use(host);
    host.stop();
    expect(host.missed).toEqual([]);
  },
});

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const tab = (page, name) => page.getByRole('tab', { name });

async function startAlone(page, host) {
  await page.goto(host.url);
  await button(page, 'Start on this device').click();
  await expect(shown(page, 'Nothing due — add a question')).toBeVisible();
}

async function enterServer(page, server) {
  await tab(page, 'Settings').click();
  await button(page, /Sync with my other devices/).click();
  await field(page, 'Server address').fill(server.url);
  await field(page, 'Pairing code').focus();
}

test('deep links, reloads, Back and Forward work with no help from the host', async ({
  page,
  host,
  server,
}) => {
  const elsewhere = [];
  page.on(
    'request',
    (request) => request.url().includes(host.url) || elsewhere.push(request.url()),
  );
  await page.goto(host.url);
  await expect(button(page, 'Start on this device')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start on this device').click();
  await addTypedQuestion(page, { Question: 'Solve 2x = 6.' });
  await page.goBack();
  await expect(shown(page, '1 due')).toBeVisible();
  await expect(page).toHaveURL(host.url);
  await expect(page.getByText(/Offline|Sync|Signed out/)).toHaveCount(0);
  await page.goForward();
  await expect(button(page, 'Review now')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`^${host.url}\\?/question/`));
  await page.reload();
  await expect(shown(page, 'Solve 2x = 6.').first()).toBeVisible();
  await page.goto(`${host.url}index.html?/library`);
  await expect(heading(page, 'Library')).toBeVisible();
  expect(elsewhere).toEqual([]);

  await enterServer(page, server);
  await expect(page.getByText(`add ${new URL(host.url).origin} to CORS_ORIGINS`)).toBeVisible();
  await button(page, 'Not now').click();
  await expect(shown(page, '1 due')).toBeVisible();
});

test.describe('with the offline worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('it installs, and with its host gone a journal is started, scanned into and reviewed', async ({
    page,
    context,
    host,
  }) => {
    await page.goto(host.url);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const browser = await context.newCDPSession(page);
    const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
    host.stop();

    await startAlone(page, host);
    await scanAndReview(page);
    await page.reload();
    await expect(shown(page, 'Nothing due — add a question')).toBeVisible();
  });
});

/** Gives the question's id. */
async function scanAndReview(page) {
  await button(page, 'Add').click();
  await button(page, 'Scan').click();
  await pickPhotos(page, [(await examPhoto(1)).file], 'Library');
  await button(page, 'Use scan').click();
  const id = await saveForm(page);
  await button(page, 'Back').click();
  await button(page, 'Start review').click();
  await button(page, 'Show answer').click();
  await reflect(page);
  await gradeButton(page, 'Good').click();
  await button(page, 'Done').click();
  return id;
}

test('a journal made with no server is found whole on a second device after signing in', async ({
  page,
  host,
  server,
  browser,
}) => {
  await startAlone(page, host);
  const id = await scanAndReview(page);

  const env = { MONGODB_URI: server.mongoUri, CORS_ORIGINS: host.url };
  const api = await startTestServer({ env });
  const second = await browser.newPage();
  try {
    const { name } = await server.signIn();
    await enterServer(page, api);
    await field(page, 'Pairing code').fill(await api.pairingCode(name));
    await button(page, 'Sign in').click();
    await expect(page.getByText(`Move your journal into the account “${name}”?`)).toBeVisible();
    await button(page, 'Move my journal').click();
    await expect(shown(page, 'Synced')).toBeVisible();

    await signInByLink(second, server, name);
    await expect(shown(second, 'Synced')).toBeVisible();
    await second.goto(`${server.url}/question/${id}`);
    await expect(shown(second, 'Due tomorrow')).toBeVisible();
    await expect(button(second, 'Zoom into question image 1').locator('img').first()).toBeVisible();
    await button(second, 'Show answer').click();
    for (const text of Object.values(TEXTS)) await expect(shown(second, text)).toBeVisible();
  } finally {
    await Promise.all([page.close(), second.close()]);
    await api.dispose();
  }
});
