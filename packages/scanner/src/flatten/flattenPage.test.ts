import { recipeSchema } from '@mistake-journal/shared';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { curled, examPage, photographed, pictureOf, smallCopy } from '../../testing';
import { scannerInMemory } from '../../testing/scannerInMemory';
import { carryCovers } from '../geometry/covers';
import { suggestedFraming } from '../geometry/finding';
import { boundsOf, distance } from '../geometry/matrix';
import { lattice } from '../geometry/spline';
import { WHOLE_PHOTO, carryPoint, outputSize } from '../geometry/view';
import { runToEnd } from '../steps';
import { FLATTENING_LONG_EDGE, flattenPage, surroundingsOf } from './flattenPage';

const { scanner, inputOf } = await scannerInMemory();
const latin = await examPage({ seed: 3, width: 1000 });
const cjk = await examPage({ seed: 2, width: 1000, script: 'cjk' });

async function flatten(bytes, { framing: given, isChosen } = {}) {
  const input = inputOf(bytes);
  const { photo } = await scanner.measure(input);
  const framing = given ?? suggestedFraming(await scanner.find(input));
  const longEdge = FLATTENING_LONG_EDGE;
  const around = await scanner.render(input, surroundingsOf(framing), { longEdge });
  const picture = await smallCopy(around.bytes, longEdge);
  const flat = runToEnd(flattenPage(picture, { photo, framing, isChosen }));
  return { input, photo, plain: framing, flat };
}

/** How far from its place on the page the worst of some points lies in the scan. */
function worstError(shot, framing) {
  const points = lattice(6, 6).map((point) => point.map((place) => 0.1 + 0.8 * place));
  const scanned = (point) => carryPoint(shot.locate(point), shot, WHOLE_PHOTO, framing);
  return Math.max(...points.map((point) => distance(scanned(point), point)));
}

describe('flattening', { timeout: 120_000 }, () => {
  test('puts every part of a curled sheet in its place, and draws it there', async () => {
    const dot = Buffer.from(
      '<svg width="24" height="24"><rect width="24" height="24" fill="#0a0"/></svg>',
    );
    const png = await sharp(latin.png)
      .composite([{ input: dot, left: 238, top: 30 }])
      .toBuffer();
    const mark = [0.25, 42 / latin.height];
    const shot = await curled({ png });
    const { input, photo, plain, flat } = await flatten(shot.jpeg);
    expect(worstError(shot, plain)).toBeGreaterThan(0.04);
    expect(worstError(shot, flat)).toBeLessThan(0.025);
    const { width, height } = outputSize(photo, flat);
    expect(width / height).toBeCloseTo(latin.width / latin.height, 1);

    const turned = recipeSchema.parse({ ...flat, rotation: 90, filter: 'colour' });
    const box = { ...turned, region: { x: 0.6, y: 0.1, width: 0.4, height: 0.5 } };
    const [red, green] = (await pictureOf((await scanner.render(input, box)).bytes)).colourAt(
      carryPoint(shot.locate(mark), photo, WHOLE_PHOTO, box),
    );
    expect(green - red).toBeGreaterThan(60);

    // A cover drawn along the top of the flat page follows the curve of the plain one.
    const points = [
      [0.1, 0.02],
      [0.9, 0.02],
      [0.9, 0.06],
      [0.1, 0.06],
    ];
    const { covers } = carryCovers(
      { covers: [{ kind: 'area', points }] },
      photo,
      flat,
      WHOLE_PHOTO,
    );
    expect(boundsOf(covers[0].points).y).toBeLessThan(shot.locate([0.3, 0.03])[1]);
    const back = carryCovers({ covers }, photo, WHOLE_PHOTO, flat).covers[0];
    expect(boundsOf(back.points).height).toBeCloseTo(0.04, 2);
  });

  test('finds a curled sheet that the plain scan missed', async () => {
    const shot = await curled(cjk);
    const { flat } = await flatten(shot.jpeg, { framing: WHOLE_PHOTO });
    flat.corners.forEach((corner, at) =>
      expect(distance(corner, shot.corners[at])).toBeLessThan(0.02),
    );
    expect(worstError(shot, flat)).toBeLessThan(0.02);
  });

  test('levels the lines of a sideways close-up, and keeps all of it', async () => {
    const shot = await curled(latin, { fill: 1.25, curl: 0.4 });
    const { photo, plain, flat } = await flatten(await sharp(shot.jpeg).rotate(90).toBuffer());
    const bowOf = (framing) =>
      boundsOf(
        [0.15, 0.3, 0.5, 0.7].map((along) => {
          const [x, y] = shot.locate([along, 0.22]);
          return carryPoint([1 - y, x], photo, WHOLE_PHOTO, framing);
        }),
      ).width;
    expect(bowOf(flat)).toBeLessThan(bowOf(plain) / 3);
    for (const point of lattice(4, 4)) {
      for (const place of carryPoint(point, photo, WHOLE_PHOTO, flat))
        expect(Math.abs(place - 0.5)).toBeLessThan(0.505);
    }
  });

  test('an outline that the student chose keeps its corners, and gains no more of the page', async () => {
    const shot = await curled(latin);
    const corners = [
      [0, 0],
      [1, 0],
      [1, 0.9],
      [0, 0.9],
    ].map(shot.locate);
    const { photo, flat } = await flatten(shot.jpeg, {
      framing: { corners, rotation: 0 },
      isChosen: true,
    });
    expect(flat.corners).toEqual(corners);
    expect(carryPoint(shot.locate([0.5, 0.97]), photo, WHOLE_PHOTO, flat)[1]).toBeGreaterThan(1);
  });

  test('leaves a flat page, a screenshot and a blank picture as they are', async () => {
    const tilted = await photographed(cjk, { width: 900, height: 1200, tiltX: 20, roll: 7 });
    const blank = (width, height) =>
      sharp({ create: { width, height, channels: 3, background: '#ddd' } })
        .png()
        .toBuffer();
    for (const bytes of [tilted.jpeg, latin.png, await blank(300, 20), await blank(1, 1)])
      expect((await flatten(bytes)).flat).toBeNull();
  });
});
