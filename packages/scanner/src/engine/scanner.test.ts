import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { MARKS, SHEET, examPage, photographed, pictureOf, testSheet } from '../../testing';
import { scannerInMemory } from '../../testing/scannerInMemory';
import { suggestedFraming } from '../geometry/finding';
import { WHOLE_PHOTO } from '../geometry/view';

const { scanner, inputOf } = await scannerInMemory();

const rendered = (bytes, recipe, options) =>
  scanner.render(inputOf(bytes), { ...WHOLE_PHOTO, filter: 'original', ...recipe }, options);
const scan = async (...job) => pictureOf((await rendered(...job)).bytes);
const blank = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } });

describe('the filters', () => {
  const WARM_LAMP = '<rect width="100%" height="100%" fill="#e8d8b8"/>';
  const BLUR =
    '<filter id="soft" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="8"/></filter>';
  const HAND = `${WARM_LAMP}${BLUR}<path d="M700 270H330V900H700Z" fill="#747078" filter="url(#soft)"/>`;
  const shaded = async (filter, light = HAND) => scan((await testSheet(light)).png, { filter });

  test.each(['clean', 'colour', 'bw'])(
    '%s removes a shadow and a colour cast, and keeps faint marks and figures',
    async (filter) => {
      const { colourAt, greyAt } = await shaded(filter);
      for (let x = 0.04; x < 1; x += 0.01)
        expect(Math.min(...colourAt([x, 0.69]))).toBeGreaterThan(243);
      expect(greyAt(MARKS.showThrough)).toBeGreaterThan(245);
      expect(greyAt(MARKS.blackSquare)).toBeLessThan(40);
      expect(greyAt(MARKS.print)).toBeLessThan(60);
      expect(greyAt(MARKS.decimalPoint)).toBeLessThan(90);
      expect(greyAt(MARKS.highlightedPrint)).toBeLessThan(90);
      expect(greyAt(MARKS.pencil)).toBeLessThan(205);
      expect(greyAt(MARKS.greenSquare)).toBeLessThan(170);
      expect(greyAt(MARKS.greyPanel)).toBeGreaterThan(110);
      expect(greyAt(MARKS.greyPanel)).toBeLessThan(200);
    },
  );

  test('a soft shadow in the middle of the page is not taken for a figure', async () => {
    const blot = `<radialGradient id="g"><stop stop-color="#999"/><stop offset="1" stop-color="#fff"/></radialGradient>
      <circle cx="300" cy="590" r="170" fill="url(#g)"/>`;
    expect((await shaded('clean', blot)).greyAt([0.5, 0.69])).toBeGreaterThan(243);
  });

  test('a grey figure survives on both sides of a shadow’s edge', async () => {
    const edge = `<linearGradient id="g"><stop offset="0.63" stop-color="#fff"/><stop offset="0.67" stop-color="#747078"/></linearGradient>
      <rect width="100%" height="100%" fill="url(#g)"/>`;
    const { greyAt } = await shaded('clean', edge);
    for (const x of [0.52, 0.78])
      expect(Math.abs(greyAt([x, MARKS.greyPanel[1]]) - 165)).toBeLessThan(35);
  });

  test('Clean is grey and keeps the pen; Colour keeps its colour; Original keeps the shadow', async () => {
    const [red, green, blue] = (await shaded('clean')).colourAt(MARKS.redPen);
    expect([green, blue]).toEqual([red, red]);
    expect(red).toBeLessThan(120);
    const pen = (await shaded('colour')).colourAt(MARKS.redPen);
    expect(pen[0] - pen[1]).toBeGreaterThan(100);
    expect((await shaded('original')).greyAt(MARKS.blankRight)).toBeLessThan(130);
  });

  test.each([
    ['one side', 'x="450" y="380" width="200" height="160"', [0.9, 0.54]],
    ['two sides', 'x="0" y="780" width="600" height="40"', [0.5, 0.945]],
    ['a corner', 'x="420" y="770" width="200" height="100"', [0.9, 0.97]],
  ])('light shading stays where the crop cuts it at %s', async (_, place, inside) => {
    const { greyAt } = await shaded(
      'clean',
      `${WARM_LAMP}<rect ${place} fill="#d8d8d8" style="mix-blend-mode:multiply"/>`,
    );
    expect(greyAt(inside)).toBeLessThan(232);
    expect(greyAt([0.05, 0.7])).toBeGreaterThan(243);
  });

  test.each(['original', 'clean', 'bw'])(
    '%s shows white writing on a clear ground',
    async (filter) => {
      const svg = (ink) =>
        Buffer.from(
          `<svg width="600" height="100"><path d="M50 30H550M50 50H550" stroke="${ink}" stroke-width="4"/></svg>`,
        );
      const [light, dark] = [
        await scan(await sharp(svg('#eee')).png().toBuffer(), { filter }),
        await scan(await sharp(svg('#111')).png().toBuffer(), { filter }),
      ];
      expect(light.greyAt([0.5, 0.5]) - light.greyAt([0.5, 0.8])).toBeGreaterThan(180);
      expect(dark.greyAt([0.5, 0.8]) - dark.greyAt([0.5, 0.5])).toBeGreaterThan(180);
    },
  );

  test('a dark-mode screenshot stays readable', async () => {
    const { png } = await examPage({ seed: 1, width: 700 });
    const dark = await sharp(png).negate({ alpha: false }).linear(0.8, 24).png().toBuffer();
    const [before, after] = await Promise.all(
      [dark, (await rendered(dark, { filter: 'clean' })).bytes].map((image) =>
        sharp(image).greyscale().stats(),
      ),
    );
    expect(after.channels[0].mean).toBeCloseTo(before.channels[0].mean, -1);
    expect(after.channels[0].max).toBeGreaterThan(190);
  });
});

describe('the warp', () => {
  test('finds a tilted page and gives it back in proportion, with no desk at its edges', async () => {
    const { jpeg } = await photographed(await testSheet(), {
      width: 900,
      height: 1200,
      tiltX: 30,
      tiltY: 15,
      roll: 5,
      desk: 'dark',
    });
    const { width, height, greyAt } = await scan(
      jpeg,
      suggestedFraming(await scanner.find(inputOf(jpeg))),
    );
    expect(Math.abs(width / height / (SHEET.width / SHEET.height) - 1)).toBeLessThan(0.03);
    expect(greyAt(MARKS.blackSquare)).toBeLessThan(50);
    for (let along = 0.001; along < 1; along += 0.05) {
      for (const edge of [0.001, 0.999])
        expect(Math.min(greyAt([along, edge]), greyAt([edge, along]))).toBeGreaterThan(110);
    }
  });

  test('fills the corners of a levelled photo with white', async () => {
    const { greyAt } = await scan(await blank(400, 300, '#444').png().toBuffer(), { skew: 10 });
    expect(greyAt([0.01, 0.01])).toBeGreaterThan(250);
    expect(greyAt([0.5, 0.5])).toBeLessThan(80);
  });

  test('cuts a box from the full-size photo, where a page at 2000 px would blur it', async () => {
    const stripes = Uint8Array.from({ length: 4000 * 400 }, (_, at) => (at % 2) * 255);
    const photo = await sharp(stripes, { raw: { width: 4000, height: 400, channels: 1 } })
      .png()
      .toBuffer();
    const box = await scan(photo, { region: { x: 0.5, y: 0, width: 0.1, height: 0.5 } });
    expect([box.width, box.height]).toEqual([400, 200]);
    expect(box.greyAt([101.5 / 400, 0.5]) - box.greyAt([100.5 / 400, 0.5])).toBeGreaterThan(200);
    expect(await rendered(photo)).toMatchObject({ width: 2000, height: 200 });
  });

  test('paints covers into the pixels', async () => {
    const [x, y] = MARKS.blackSquare;
    const covers = [
      {
        kind: 'area',
        points: [
          [x - 0.1, y - 0.1],
          [x + 0.1, y - 0.1],
          [x + 0.1, y + 0.1],
          [x - 0.1, y + 0.1],
        ],
      },
      { kind: 'stroke', points: [MARKS.greenSquare], width: 0.05 },
    ].map((cover) => ({ ...cover, colour: '#eee' }));
    const { greyAt, height } = await scan((await testSheet()).png, {}, { covers, longEdge: 400 });
    expect(height).toBe(400);
    for (const hidden of [MARKS.blackSquare, MARKS.greenSquare])
      expect(greyAt(hidden)).toBeGreaterThan(215);
    expect(greyAt(MARKS.greyPanel)).toBeLessThan(190);
  });
});

describe('formats', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'EXIF orientation %i comes out upright, with no EXIF',
    async (orientation) => {
      const photo = await sharp((await testSheet()).png)
        .resize(200)
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
        .withMetadata({ orientation })
        .jpeg()
        .toBuffer();
      const { bytes } = await rendered(photo);
      const [ours, upright] = await Promise.all(
        [bytes, photo].map((image) => sharp(image).autoOrient().greyscale().raw().toBuffer()),
      );
      expect(
        ours.reduce((sum, level, at) => sum + Math.abs(level - upright[at]), 0) / upright.length,
      ).toBeLessThan(2);
      expect((await sharp(bytes).metadata()).exif).toBeUndefined();
    },
  );

  test('transparency lies on white', async () => {
    const { greyAt } = await scan(
      await blank(60, 40, { r: 0, g: 0, b: 0, alpha: 0.25 }).png().toBuffer(),
    );
    expect(greyAt([0.5, 0.5])).toBeCloseTo(191, -1);
  });

  test.each([
    [1, 1],
    [1, 300],
    [300, 2],
  ])('a %i×%i image is cleaned like any other', async (width, height) => {
    const photo = await blank(width, height, '#ccc').png().toBuffer();
    const cleaned = await scan(photo, {
      ...suggestedFraming(await scanner.find(inputOf(photo))),
      filter: 'clean',
    });
    expect([cleaned.width, cleaned.height]).toEqual([width, height]);
    expect(cleaned.greyAt([0.5, 0.5])).toBeGreaterThan(250);
  });

  test('a long screenshot is cut at its own resolution', async () => {
    const foot = { input: await blank(300, 50, 'black').png().toBuffer(), top: 6950, left: 0 };
    const input = inputOf(await blank(300, 7000, 'white').composite([foot]).png().toBuffer());
    const { slices } = await scanner.measure(input);
    const last = await pictureOf((await scanner.slice(input, slices.at(-1))).bytes);
    expect([slices.length, last.width]).toEqual([4, 300]);
    expect(last.greyAt([0.5, 0.99])).toBeLessThan(10);
  });
});
