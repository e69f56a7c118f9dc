// A student with no server: the web build in a sub-folder of a plain file host.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { startTestServer } from '@mistake-journal/api/testing';
import { WEB_BUILD } from '../../scripts/lib/paths';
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

  test('the reader’s files come at first need, and outlast a release and the host', async ({
    page,
    host,
  }) => {
    const models = readdirSync(join(WEB_BUILD, 'static')).filter((name) => name.endsWith('.onnx'));
    const [kept, changed] = models.map((name) => `static/${name}`);
    const askedModels = () => host.asked.filter((path) => path.endsWith('.onnx'));
    const sizeOf = (path) =>
      page.evaluate(async (url) => (await (await fetch(url)).blob()).size, path);
    await startAlone(page, host);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    expect(askedModels()).toEqual([]);
    const size = await sizeOf(kept);
    await sizeOf(changed);
    for (const path of [kept, changed]) {
      const isStored = (url) => caches.match(url, { ignoreSearch: true }).then(Boolean);
      await expect.poll(() => page.evaluate(isStored, path)).toBe(true);
    }

    const renamed = changed.replace(/[\da-f]{32}/, '0'.repeat(32));
    const worker = readFileSync(join(WEB_BUILD, 'offline.js'), 'utf8');
    host.overrides.set('offline.js', worker.replace(changed, renamed)).set(renamed, 'newer');
    await page.evaluate(async () => {
      const takenOver = new Promise(
        (resolve) => (navigator.serviceWorker.oncontrollerchange = resolve),
      );
      await (await navigator.serviceWorker.ready).update();
      await takenOver;
    });
    host.stop();
    await page.reload();
    await expect(heading(page, 'Today')).toBeVisible();
    expect([await sizeOf(kept), await sizeOf(renamed)]).toEqual([size, 'newer'.length]);
    expect(askedModels()).toHaveLength(3);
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

test('from a file host: capture, review, export, import elsewhere, sign in, and a second device', async ({
  page: first,
  host,
  server,
  browser,
  consoleWatch,
}) => {
  test.slow();
  await startAlone(first, host);
  const id = await scanAndReview(first);
  await tab(first, 'Settings').click();
  const download = first.waitForEvent('download');
  await button(first, /^Export journal/).click();
  const backup = await (await download).path();
  await first.close();

  const page = await browser.newPage();
  consoleWatch.watch(page.context());
  await startAlone(page, host);
  await tab(page, 'Settings').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Import/).click();
  await (await chooser).setFiles(backup);
  await expect(shown(page, 'Imported 1 question.')).toBeVisible();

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
