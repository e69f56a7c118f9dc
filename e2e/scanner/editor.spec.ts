import {
  MARKS,
  SHEET,
  photographed,
  pictureOf,
  testSheet,
  type Photo,
} from '@mistake-journal/scanner/testing';
import sharp from 'sharp';
import { button, expect, expectAccessible, test, touch } from '../support';
import {
  CORNERS,
  boxOf,
  expectHandleAt,
  handle,
  holdWithMouse,
  openEditor,
  placeOf,
  savedImages,
  useScan,
} from './editor';

test.use({ hasTouch: true });

let photo: Photo;
test.beforeAll(async () => {
  const scene = { width: 1200, height: 1600, tiltX: 25, tiltY: -12, roll: 4, shadow: 0.45 };
  photo = await photographed(await testSheet(), { ...scene, desk: 'dark' });
});
test.beforeEach(({ openApp }) => openApp());

test('a good photo takes one tap, and comes out straight, clean and in proportion', async ({
  page,
  account,
}) => {
  await openEditor(page, photo.jpeg);
  for (const [at, name] of CORNERS.entries()) await expectHandleAt(page, name, photo.corners[at]);
  await expectAccessible(page);
  await useScan(page);

  const [{ width, height, greyAt }] = await savedImages(page, account);
  expect(Math.abs(width / height / (SHEET.width / SHEET.height) - 1)).toBeLessThan(0.03);
  expect(greyAt(MARKS.blackSquare)).toBeLessThan(50);
  expect(Math.abs(greyAt(MARKS.greyPanel) - 165)).toBeLessThan(45);
  for (const blank of [MARKS.blankLeft, MARKS.blankRight, [0.5, 0.002], [0.002, 0.5]] as const) {
    expect(greyAt([...blank])).toBeGreaterThan(240);
  }
});

test('handles dragged by touch and by mouse choose the pixels that are saved', async ({
  page,
  account,
}) => {
  await openEditor(page, photo.jpeg);
  await button(page, 'Whole photo').click();
  await expectHandleAt(page, CORNERS[2], [1, 1]);

  // The sheet's top left third, whose black square then lies at (0.45, 0.3).
  const third = 1 / 3;
  const wanted = [
    photo.locate([0, 0]),
    photo.locate([third, 0]),
    photo.locate([third, third]),
    photo.locate([0, third]),
  ];
  for (const at of [0, 1]) {
    await touch(page.getByTestId('crop-photo'), await placeOf(page, CORNERS[at]), wanted[at]);
    await expectHandleAt(page, CORNERS[at], wanted[at]);
  }
  for (const at of [3, 2]) {
    await holdWithMouse(page, CORNERS[at], wanted[at]);
    await page.mouse.up();
    await expectHandleAt(page, CORNERS[at], wanted[at]);
  }
  await button(page.getByRole('dialog'), 'Rotate').click();
  await useScan(page);

  const [{ width, height, greyAt }] = await savedImages(page, account);
  expect(width).toBeGreaterThan(height);
  // Turned, the square spans 0.58 to 0.82 across and 0.28 to 0.62 down.
  for (const inside of [
    [0.61, 0.32],
    [0.79, 0.58],
  ])
    expect(greyAt([inside[0], inside[1]])).toBeLessThan(60);
  for (const outside of [
    [0.54, 0.45],
    [0.86, 0.45],
    [0.7, 0.23],
    [0.7, 0.67],
  ]) {
    expect(greyAt([outside[0], outside[1]])).toBeGreaterThan(235);
  }
});

test('the loupe’s crosshair is on the very point that the handle marks', async ({ page }) => {
  await openEditor(page, photo.jpeg);
  // The black square's top left corner.
  await holdWithMouse(page, CORNERS[0], photo.locate([55 / SHEET.width, 50 / SHEET.height]));
  const loupe = page.getByTestId('loupe');
  await expect(loupe).toHaveCSS('opacity', '1');
  const [lens, knob] = await Promise.all([loupe, handle(page, CORNERS[0])].map(boxOf));
  expect(lens.y + lens.height).toBeLessThan(knob.y);
  await expect(async () => {
    const { greyAt } = await pictureOf(await page.screenshot({ clip: lens }));
    expect(greyAt([0.57, 0.57])).toBeLessThan(60);
    expect(Math.min(greyAt([0.44, 0.57]), greyAt([0.57, 0.44]))).toBeGreaterThan(90);
  }).toPass();
  await page.mouse.up();
  await expect(loupe).toHaveCSS('opacity', '0');
});

test('the shape cannot cross itself; keys move a handle; Undo and Auto go back', async ({
  page,
}) => {
  await openEditor(page, photo.jpeg);
  await holdWithMouse(page, 'Top side', [0.5, 1]);
  await page.mouse.up();
  await expect(button(page, 'Undo')).toBeEnabled();
  const [[, top], [, bottom]] = [
    await placeOf(page, 'Top side'),
    await placeOf(page, 'Bottom side'),
  ];
  expect(top).toBeGreaterThan(0.5);
  expect(top).toBeLessThan(bottom);
  await button(page, 'Auto').click();
  await expectHandleAt(page, CORNERS[0], photo.corners[0]);

  const [x, y] = await placeOf(page, CORNERS[0]);
  const { width } = await boxOf(page.getByTestId('crop-photo'));
  for (let presses = 0; presses < 3; presses++)
    await handle(page, CORNERS[0]).press('Shift+ArrowRight');
  await expectHandleAt(page, CORNERS[0], [x + 30 / width, y]);
  await button(page, 'Undo').click();
  await expectHandleAt(page, CORNERS[0], [x, y]);
});

test('a filter is previewed, used and remembered', async ({ page, account }) => {
  const { png } = await testSheet();
  await openEditor(page, await sharp(png).jpeg({ quality: 95 }).toBuffer());
  await button(page, 'Whole photo').click();
  await page.getByRole('radio', { name: 'Colour' }).click();
  const redness = ({ colourAt }) => colourAt(MARKS.redPen)[0] - colourAt(MARKS.redPen)[1];
  await expect(async () => {
    const address = await page
      .getByRole('img', { name: 'Preview: Colour' })
      .last()
      .getAttribute('src');
    const preview = await pictureOf(Buffer.from(String(address).split(',')[1], 'base64'));
    expect(redness(preview)).toBeGreaterThan(80);
  }).toPass();
  await useScan(page);

  const [question, ...others] = await savedImages(page, account);
  expect(redness(question)).toBeGreaterThan(80);
  expect(others).toEqual([]);

  await page.goto('/');
  await page.getByRole('tab', { name: 'Library' }).click();
  await openEditor(page, photo.jpeg);
  await expect(page.getByRole('radio', { name: 'Colour' })).toBeChecked();
});

test('a saved scan is adjusted again: from its source here, from the image elsewhere', async ({
  page,
  account,
  secondDevice,
}) => {
  await openEditor(page, photo.jpeg);
  await useScan(page);
  const [first] = await savedImages(page, account);

  const other = await secondDevice();
  await expect(other.getByText('Synced')).toBeVisible();
  await other.goto(page.url());
  for (const [device, corner] of [
    [other, [0, 0]],
    [page, photo.corners[0]],
  ] as const) {
    await button(device, 'Edit').click();
    await device.getByRole('radio', { name: 'Image 1' }).click();
    await button(device, 'Crop and clean').click();
    await expectHandleAt(device, CORNERS[0], [...corner]);
  }

  await button(page, 'Whole photo').click();
  await page.getByRole('radio', { name: 'Original' }).click();
  await useScan(page);
  const [whole] = await savedImages(page, account);
  expect(whole.path).not.toBe(first.path);
  expect([whole.width, whole.height]).toEqual([photo.width, photo.height]);
  expect(whole.greyAt([0.01, 0.01])).toBeLessThan(100);
});
