// The page of a phone's hidden WebView, driven as the phone drives it, in a real browser engine.
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readMessage, WORKER_FILE, writeMessage } from '@mistake-journal/reader/messages';
import sharp from 'sharp';
import { PAGE, PAGE_ADDRESS, pageCall, READY } from '@mistake-journal/reader/web-view';
import { MOBILE } from '../../scripts/lib/paths';
import { expect, test } from '../support';

const SHIPPED = join(MOBILE, 'generated', 'reader');
const SLICE_BYTES = 3 * 2 ** 18;

test('it reads a photo from the files that it is handed, and reaches nothing else', async ({
  page,
}) => {
  const photo = await sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="900" height="200">
      <rect width="900" height="200" fill="white"/>
      <text x="40" y="110" font-family="sans-serif" font-size="36">Find the vertex of the parabola</text>
    </svg>`),
  )
    .jpeg()
    .toBuffer();
  const heard = [];
  const waiting = [];
  const next = () => heard.shift() ?? new Promise((resolve) => waiting.push(resolve));
  let readies = 0;
  await page.exposeFunction('toApp', (text) => {
    if (text === READY) readies += 1;
    else if (waiting.length) waiting.shift()(text);
    else heard.push(text);
  });
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => toApp(text) }');
  const requests = [];
  await page.route(/^https?:/, (route) => {
    requests.push(route.request().url());
    return route.fulfill({ contentType: 'text/html', body: PAGE });
  });

  let slices = 0;
  async function add(bytes) {
    for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
      await page.evaluate(pageCall('add', bytes.toString('base64', at, at + SLICE_BYTES)));
      slices += 1;
    }
    await expect.poll(() => readies, 'each slice is acknowledged').toBe(1 + slices);
  }
  const wanted = [];
  async function ask(job, args) {
    await page.evaluate(pageCall('send', writeMessage({ job, args })));
    for (let message = readMessage(await next()); ; message = readMessage(await next())) {
      if (!message.wants) return message;
      wanted.push(message.wants);
      const isShipped = (await readdir(SHIPPED)).includes(message.wants);
      await add(isShipped ? await readFile(join(SHIPPED, message.wants)) : photo);
      await page.evaluate(pageCall('deliver', message.wants));
    }
  }

  await page.goto(PAGE_ADDRESS);
  await add(await readFile(join(SHIPPED, WORKER_FILE)));
  await page.evaluate(pageCall('start'));

  const picture = `file:///cache/it's "a" </script> photo.jpg`;
  expect(JSON.stringify(await ask('readText', [{ picture }]))).toContain('parabola');
  wanted.length = 0;
  expect(JSON.stringify(await ask('readText', [{ picture }]))).toContain('parabola');
  expect(wanted, 'the models stay loaded').toEqual([picture]);
  expect(await ask('readText', [{ picture: 'data:image/jpeg;base64,AAAA' }])).toHaveProperty(
    'failure',
  );
  expect(requests).toEqual([PAGE_ADDRESS]);
});
