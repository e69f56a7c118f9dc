// Each folder of fixtures/ is a journal as a release stored it. They never change: later releases
// must open them whole.
import { readFileSync } from 'node:fs';
import { insertDocuments, startTestServer } from '@mistake-journal/api/testing';
import type { Page } from '@playwright/test';
import { WEB_BUILD } from '../../scripts/lib/paths';
import { shown, TEXTS } from '../review/session';
import { button, expect, field, pickPhotos, signInByLink, test } from '../support';

const fixture = (format: number, name: string) =>
  JSON.parse(
    readFileSync(new URL(`../../fixtures/format-${format}/${name}.json`, import.meta.url), 'utf8'),
  );

async function restoreBrowser(page: Page, serverUrl: string, format: number): Promise<void> {
  const device = fixture(format, 'device');
  device.values.account = JSON.stringify({ ...JSON.parse(device.values.account), serverUrl });
  await page.goto(`${serverUrl}/health`);
  await page.evaluate(async ({ values, files }) => {
    const opening = indexedDB.open('mistake-journal', 1);
    opening.onupgradeneeded = () => {
      const [valueStore, fileStore] = ['values', 'files'].map((name) =>
        opening.result.createObjectStore(name),
      );
      for (const [key, value] of Object.entries(values)) valueStore.put(value, key);
      for (const [key, base64] of Object.entries<string>(files)) {
        const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
        fileStore.put({ blob: new Blob([bytes], { type: 'image/jpeg' }), modifiedAt: 0 }, key);
      }
    };
    await new Promise((resolve) => (opening.onsuccess = resolve));
    opening.result.close();
  }, device);
}

async function expectWholeJournal(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(button(page, /^Daily limit/)).toContainText('7');
  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(shown(page, '3 questions')).toBeVisible();

  await button(page, /^(?!Review).*Typed with no signal/)
    .last()
    .waitFor();
  await button(page, /^(?!Review).*(page 1|A parabola)/)
    .last()
    .click();
  const image = button(page, 'Zoom into question image 1');
  await expect(image.getByTestId('covers')).toBeVisible();
  await expect(image.locator('img').first()).not.toHaveJSProperty('naturalWidth', 0);
  await button(page, 'Back').click();

  await button(page, /^(?!Review).*Differentiate x² sin 3x, 求导/)
    .last()
    .click();
  await button(page, 'Show answer').click();
  const details = ['Mock 2', 'Difficulty 4', '#product rule', 'Finals', 'Ask the teacher'];
  for (const text of [
    ...details,
    '2x sin 3x + 3x² cos 3x',
    /2 reviews · missed 1×/,
    ...Object.values(TEXTS),
  ]) {
    await expect(shown(page, text).last()).toBeVisible();
  }
}

for (const [format, name] of [
  [1, 'Format one'],
  [2, 'Format two'],
] as const) {
  test(`a device and a server in format ${format} open whole, and carry on syncing`, async ({
    page,
    browser,
    consoleWatch,
  }) => {
    consoleWatch.allow(/favicon/);
    const server = await startTestServer({ webFolder: WEB_BUILD });
    const newDevice = await browser.newPage();
    try {
      await insertDocuments(server.mongoUri, fixture(format, 'server'));
      await server.stop();
      await server.start();

      await restoreBrowser(page, server.url, format);
      await page.goto(server.url);
      await button(page, 'Continue offline').click();
      await expectWholeJournal(page);

      await signInByLink(page, server, name);
      await expect(shown(page, 'Synced')).toBeVisible();
      await page.goto(`${server.url}/add`);
      await expect(field(page, 'Question')).toHaveValue('Still a draft');

      await signInByLink(newDevice, server, name);
      await expectWholeJournal(newDevice);
    } finally {
      await newDevice.close();
      await server.dispose();
    }
  });
}

test('a backup in format 2 imports whole', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Start on this device').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pickPhotos(page, ['fixtures/format-2/backup.zip'], /^Import/);
  await expect(shown(page, 'Imported 3 questions.')).toBeVisible();
  await expectWholeJournal(page);
  await expect(button(page, 'Compare')).toBeVisible();
});
