import { DAY } from '@mistake-journal/shared';
import { aLog, aQuestion } from '@mistake-journal/shared/testing';
import { expect, test } from '../support';

const ago = (days) => Date.now() - days * DAY;

// The local score prefers the first for its old lapse. The memory model knows that it is secure now.
const relearned = aQuestion({ text: 'Relearned', createdAt: ago(90), important: true });
const slipping = aQuestion({ text: 'Slipping', createdAt: ago(20) });
const history = (question, reviews) =>
  reviews.map(([grade, days]) => aLog({ questionId: question.id, grade, at: ago(days) }));
const journal = {
  questions: [relearned, slipping],
  reviewLogs: [
    ...history(relearned, [
      ['again', 89],
      ['easy', 80],
      ['easy', 50],
      ['easy', 2],
    ]),
    ...history(slipping, [['hard', 19]]),
  ],
};
const LOCAL_ORDER = [/Relearned.*Missed 1×/, /Slipping.*Not seen 20 days/];
const SERVER_ORDER = [/Slipping.*At risk/, /Relearned.*Missed 1×/];

const cards = (page) => page.getByRole('list', { name: 'Suggested' }).getByRole('listitem');

test.beforeEach(({ seed }) => seed(journal));

test.describe('with the app’s files cached', () => {
  test.use({ serviceWorkers: 'allow' });

  test('check 10, AI offline: Today shows local suggestions with reasons, and no error', async ({
    page,
    context,
    openApp,
  }) => {
    await context.route('**/suggest', (route) => route.abort());
    await openApp();
    await expect(page.getByText('Synced')).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready);

    await context.setOffline(true);
    await page.reload();
    await expect(page.getByText('Offline')).toBeVisible();
    await expect(cards(page)).toHaveText(LOCAL_ORDER);
    await expect(page.getByRole('alert')).toHaveCount(0);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('the server’s order is cached, and the app opens on it with the server down', async ({
    page,
    server,
    openApp,
  }) => {
    await openApp();
    await expect(cards(page)).toHaveText(SERVER_ORDER);
    await page.evaluate(() => navigator.serviceWorker.ready);
    await server.stop();
    try {
      await page.reload();
      await expect(cards(page)).toHaveText(SERVER_ORDER);
    } finally {
      await server.start();
    }
  });
});

test('no card moves while the pointer is on the list', async ({ page, openApp }) => {
  const asked = new Promise((resolve) => void page.route('**/suggest', resolve));
  await openApp();
  await expect(cards(page)).toHaveText(LOCAL_ORDER);
  await cards(page).first().hover();
  const answered = page.waitForEvent('requestfinished', (request) =>
    request.url().endsWith('/suggest'),
  );
  await (await asked).continue();
  await answered;
  await page.waitForResponse('**/sync/pull*');
  await expect(cards(page)).toHaveText(LOCAL_ORDER);

  await page.mouse.move(5, 5);
  await expect(cards(page)).toHaveText(SERVER_ORDER);
});

test('an error, nonsense or five seconds of silence leave the local list as it is', async ({
  page,
  openApp,
  consoleWatch,
}) => {
  consoleWatch.allow(/status of 500/);
  const replies = [
    (route) => route.fulfill({ status: 500 }),
    (route) => route.fulfill({ body: '<html>' }),
  ];
  await page.route('**/suggest', (route) => replies.shift()?.(route));
  for (const ending of ['response', 'response', 'requestfailed']) {
    const ended = page.waitForEvent(ending, (call) => call.url().endsWith('/suggest'));
    await (page.url() === 'about:blank' ? openApp() : page.reload());
    await ended;
    await expect(cards(page)).toHaveText(LOCAL_ORDER);
    await expect(page.getByRole('alert')).toHaveCount(0);
  }
});
