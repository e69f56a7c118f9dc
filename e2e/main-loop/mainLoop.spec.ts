import type { Page } from '@playwright/test';
import { examPhoto } from '../capture/exam';
import { gradeButton, reflect, shown, TEXTS } from '../review/session';
import {
  addTypedQuestion,
  button,
  expect,
  expectAccessible,
  field,
  pickPhotos,
  saveForm,
  test,
} from '../support';

const A4 = 297 / 210;

/** The proportions of the question's image as the browser decoded it. */
async function expectPageShown(page: Page): Promise<void> {
  const image = button(page, 'Zoom into question image 1').locator('img');
  await expect
    .poll(() => image.evaluate((img: HTMLImageElement) => img.naturalHeight / img.naturalWidth))
    .toBeCloseTo(A4, 0.8);
}

test('check 1, empty start: a new account sees the empty message and the Add button', async ({
  page,
  openApp,
}) => {
  await openApp();
  await expect(page.getByText('Nothing due — add a question')).toBeVisible();
  await expect(button(page, 'Add')).toBeVisible();
  await expectAccessible(page);
});

for (const way of ['camera', 'picker']) {
  test(`a page from the ${way} is scanned, saved and reviewed, and outlasts a reload and a restart`, async ({
    page,
    server,
    openApp,
    showToCamera,
    secondDevice,
  }) => {
    const { file } = await examPhoto(1);
    if (way === 'camera') await showToCamera(file.buffer);
    await openApp();
    await button(page, 'Add').click();
    await button(page, 'Scan').click();
    if (way === 'camera') await button(page, 'Take photo').click();
    else await pickPhotos(page, [file], 'Library');
    await button(page, 'Use scan').click();
    await field(page, 'Answer').fill('2x sin 3x + 3x² cos 3x');
    const id = await saveForm(page);
    await expectPageShown(page);

    await button(page, 'Back').click();
    await expect(shown(page, '1 due')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Start review').click();
    await button(page, 'Show answer').click();
    await expect(shown(page, '2x sin 3x + 3x² cos 3x')).toBeVisible();
    await reflect(page);
    await gradeButton(page, 'Good').click();
    await button(page, 'Done').click();
    await expect(shown(page, 'Nothing due — add a question')).toBeVisible();
    await expect(shown(page, 'Synced')).toBeVisible();

    await server.stop();
    await server.start();
    for (const device of [page, await secondDevice()]) {
      await device.goto(`${server.url}/question/${id}`);
      await expect(shown(device, 'Due tomorrow')).toBeVisible();
      await expectPageShown(device);
      await button(device, 'Show answer').click();
      for (const text of Object.values(TEXTS)) await expect(shown(device, text)).toBeVisible();
    }
    await expectAccessible(page);
    await button(page, 'Zoom into question image 1').click();
    await expectAccessible(page);
  });
}

test('two tabs with no server keep and show each other’s questions', async ({
  page,
  context,
  openApp,
}) => {
  await openApp();
  await context.route('**/sync/**', (route) => route.abort());
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await Promise.all([
    addTypedQuestion(page, { Question: 'From the first tab' }),
    addTypedQuestion(otherTab, { Question: 'From the second tab' }),
  ]);
  await button(page, 'Back').click();
  await otherTab.goto('/');
  for (const tab of [page, otherTab]) await expect(shown(tab, '2 due')).toBeVisible();
});
