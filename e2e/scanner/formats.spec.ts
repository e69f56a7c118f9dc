import { MARKS, testSheet } from '@mistake-journal/scanner/testing';
import sharp from 'sharp';
import { button, expect, jpegFile, pickPhotos, test } from '../support';
import { savedImages } from './editor';

test('the scanner is fetched with the first photo, and odd files come out upright and right', async ({
  page,
  account,
  openApp,
}) => {
  const fetched: string[] = [];
  page.context().on('request', (request) => fetched.push(request.url()));
  await openApp();
  await button(page, 'Add').click();
  expect(fetched.filter((url) => url.includes('/scanner/'))).toEqual([]);

  const { png } = await testSheet();
  const located = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
  const files = await Promise.all([
    sharp(await sharp(png).rotate(-90).toBuffer())
      .resize(2400)
      .withExif(located)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer(),
    sharp(png).flop().withMetadata({ orientation: 2 }).jpeg({ progressive: true }).toBuffer(),
    sharp(png).toColourspace('cmyk').withIccProfile('cmyk').jpeg().toBuffer(),
    sharp(png).unflatten().png().toBuffer(),
    sharp(png).unflatten().webp().toBuffer(),
  ]);
  await pickPhotos(
    page,
    files.map((bytes) => jpegFile(bytes)),
  );
  await expect(page.getByRole('radio', { name: 'Image 5' })).toBeVisible();

  const images = await savedImages(page, account);
  expect(images.map(({ height }) => height)).toEqual([2000, 848, 848, 848, 848]);
  for (const [at, { greyAt, bytes }] of images.entries()) {
    expect(greyAt(MARKS.blackSquare), `image ${at + 1}`).toBeLessThan(70);
    expect(greyAt(MARKS.blankRight)).toBeGreaterThan(245);
    expect((await sharp(bytes).metadata()).exif).toBeUndefined();
  }
});
