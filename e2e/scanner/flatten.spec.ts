import { curled, examPage, photographed } from '@mistake-journal/scanner/testing';
import type { Point } from '@mistake-journal/shared';
import sharp from 'sharp';
import { WHOLE_PHOTO, carryPoint } from '../../packages/scanner/src/geometry/view';
import { button, expect, expectAccessible, jpegFile, pickPhotos, test } from '../support';
import { CORNERS, expectHandleAt, holdWithMouse, openEditor, savedImages, useScan } from './editor';

test.beforeEach(({ openApp }) => openApp());

test('a curled page is flattened, and the switch leaves it as it was', async ({
  page,
  account,
}) => {
  const shot = await curled(await examPage({ seed: 3, width: 1000 }));
  await openEditor(page, shot.jpeg);
  const flatten = page.getByRole('switch', { name: 'Flatten' });
  await expect(flatten).toBeChecked();
  await expect(page.getByText('The curved page is flattened.')).toBeVisible({ timeout: 60_000 });
  await expectAccessible(page);
  await useScan(page);

  const [flat] = await savedImages(page, account);
  const crest = carryPoint(shot.locate([0.3, 0.1]), shot, WHOLE_PHOTO, flat.recipe!);
  expect(crest).toEqual([expect.closeTo(0.3, 1.3), expect.closeTo(0.1, 1.5)]);
  for (let along = 0.05; along < 1; along += 0.05)
    expect(Math.min(flat.greyAt([along, 0.01]), flat.greyAt([along, 0.99]))).toBeGreaterThan(235);

  await button(page, 'Edit').click();
  await page.getByRole('radio', { name: 'Image 1' }).click();
  await button(page, 'Crop and clean').click();
  await flatten.click();
  await expect(flatten).not.toBeChecked();
  await useScan(page);
  const [plain] = await savedImages(page, account);
  expect(plain.recipe).toMatchObject({ corners: flat.recipe!.corners, mesh: null });
});

test('a levelled close-up stays level when a handle is dragged', async ({ page, account }) => {
  const scene = { width: 900, height: 1200, fill: 1.9, tiltX: 0, tiltY: 0, roll: 24 };
  const shot = await photographed(await examPage({ seed: 3, width: 1400 }), scene);
  await openEditor(page, shot.jpeg);
  const to: Point = [0.8, 0.7];
  await holdWithMouse(page, CORNERS[2], to);
  await page.mouse.up();
  await expectHandleAt(page, CORNERS[2], to);
  await useScan(page);

  const [{ recipe }] = await savedImages(page, account);
  const [left, right] = [0.35, 0.65].map((x) =>
    carryPoint(shot.locate([x, 0.45]), shot, WHOLE_PHOTO, recipe!),
  );
  expect(left[1]).toBeCloseTo(right[1], 2);
  expect(recipe!.crop![2]).toEqual(to.map((place) => expect.closeTo(place, 1.7)));
});

test('white writing on a clear ground can be read', async ({ page, account }) => {
  const svg =
    '<svg width="600" height="100"><path d="M50 50H550" stroke="#fff" stroke-width="8"/></svg>';
  await button(page, 'Add').click();
  await pickPhotos(page, [jpegFile(await sharp(Buffer.from(svg)).png().toBuffer())]);
  await expect(page.getByRole('radio', { name: 'Image 1' })).toBeVisible();
  const [{ greyAt }] = await savedImages(page, account);
  expect(greyAt([0.5, 0.5]) - greyAt([0.5, 0.2])).toBeGreaterThan(180);
});
