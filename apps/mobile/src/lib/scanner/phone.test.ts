/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup';
import { turnedClockwise } from '@mistake-journal/scanner';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { cached, deskPhoto, levelAt } from '../../../test/photos';
import { imageFilesOf } from '../imageFiles';
import { readableBySkia } from './convertForSkia';
import {
  beginAdjusting,
  finishAdjusting,
  importPhoto,
  saveScans,
  shrinkImage,
  storePhoto,
} from '.';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
// The real queue would keep Jest waiting until its time to rest.
jest.mock('./jobs', () => ({
  inImageQueue: (job) => job(),
  withScanner: (work) => work(require('./engine').engine()),
}));

const files = imageFilesOf('ada');
const SQUARE = [0.25, 0.25];
const COVER = {
  kind: 'area',
  points: [
    [0.1, 0.1],
    [0.4, 0.1],
    [0.4, 0.4],
    [0.1, 0.4],
  ],
};

const imported = async (bytes, filter, name = 'page.jpg') =>
  importPhoto(files, await storePhoto(files, cached(name, bytes)), filter);
const levelOf = async (image, point) => levelAt(await files.read('images', image.path), point);

afterEach(() => files.removeAll());

test('a photo is found, cropped and cleaned, and boxes are cut from its source', async () => {
  const [{ source, image }] = await imported(deskPhoto(), 'clean');
  expect(source).toMatchObject({ width: 300, height: 400 });
  expect(image.width / 180).toBeCloseTo(1, 1);
  expect(await levelOf(image, SQUARE)).toBeLessThan(30);
  expect(await levelOf(image, [0.97, 0.97])).toBeGreaterThan(245);
  const region = { x: 0, y: 0, width: 0.5, height: 0.5 };
  const [box] = await saveScans(files, source, [{ ...image.recipe, region }]);
  expect(await levelOf(box, [0.5, 0.5])).toBeLessThan(30);
});

test('a large photo is analysed from a small copy, and a long screenshot becomes several pages', async () => {
  const [{ image }] = await imported(deskPhoto(1200, 600), 'original');
  expect(image.recipe.corners[2][0]).toBeCloseTo(0.8, 1);
  const pages = await imported(deskPhoto(100, 4000), null, 'long.jpg');
  expect(pages.map(({ source }) => source.name)).toEqual(
    [1, 2, 3].map((part) => `long.jpg, part ${part}`),
  );
  expect(await files.list('sources')).toHaveLength(4);
});

test.each(['its source', 'the saved image'])(
  'an image is adjusted again from %s, and its cover follows',
  async (from) => {
    const [{ image }] = await imported(deskPhoto(), 'colour');
    if (from === 'the saved image') await files.remove('sources', image.source);
    const adjustment = await beginAdjusting(files, { ...image, covers: [COVER] });
    const turned = await finishAdjusting(files, adjustment, turnedClockwise(adjustment.recipe));
    expect(turned).toMatchObject({ width: image.height, height: image.width, role: 'question' });
    expect(turned.covers[0].points[0]).toEqual([expect.closeTo(0.9), expect.closeTo(0.1)]);
    expect(await levelOf(turned, [0.75, 0.25])).toBeLessThan(30);
    expect(await files.list('images')).toHaveLength(2);
  },
);

test('an image saved with No pen has its handwriting hidden once it is made again', async () => {
  const [{ image }] = await imported(deskPhoto(), 'clean');
  const adjustment = await beginAdjusting(files, {
    ...image,
    recipe: { ...image.recipe, filter: 'no-pen' },
  });
  const again = await finishAdjusting(files, adjustment, adjustment.recipe);
  expect(again).toMatchObject({ recipe: { filter: 'clean' }, hiding: { corrections: [] } });
});

test('a copy for the PDF is smaller and has its covers painted in', async () => {
  const [{ image }] = await imported(deskPhoto(), 'clean');
  const copy = await shrinkImage(await files.uri('images', image.path), {
    longEdge: 100,
    covers: [{ ...COVER, colour: '#ddd6fe' }],
  });
  expect(copy.height).toBe(100);
  expect(levelAt(Buffer.from(copy.uri.split(',')[1], 'base64'), SQUARE)).toBeGreaterThan(200);
});

test('a copy without covers is made by the phone’s own resizer, which leaves nothing behind', async () => {
  const saved = cached('small.jpg', Uint8Array.of(1, 2, 3));
  const release = jest.fn();
  const imageOf = (size) => async () => ({
    ...size,
    release,
    saveAsync: async ({ base64 }) => ({ ...size, uri: saved.uri, base64: base64 && 'AQID' }),
  });
  ImageManipulator.manipulate.mockReturnValue({
    release,
    renderAsync: imageOf({ width: 1500, height: 2000 }),
    resize: (size) => ({ renderAsync: imageOf(size) }),
  });
  expect(await shrinkImage('file:///a', { longEdge: 100, covers: [] })).toEqual({
    uri: 'data:image/jpeg;base64,AQID',
    width: 75,
    height: 100,
  });
  expect(release).toHaveBeenCalledTimes(3);
  expect(new File(saved.uri).exists).toBe(false);
});

test('a bad file is named and removed; a full disk keeps the source and leaves no image', async () => {
  await expect(imported(deskPhoto().slice(0, 900), 'clean', 'half.jpg')).rejects.toThrow(
    '“half.jpg” is cut short',
  );
  expect(await files.list('sources')).toEqual([]);

  const stored = await storePhoto(files, cached('a.jpg', deskPhoto()));
  const write = jest
    .fn()
    .mockImplementationOnce(files.write)
    .mockRejectedValue(new Error('ENOSPC'));
  const recipe = { corners: null, rotation: 0, filter: 'original' };
  await expect(saveScans({ ...files, write }, stored, [recipe, recipe])).rejects.toThrow('ENOSPC');
  expect(
    [await files.list('sources'), await files.list('images')].map((list) => list.length),
  ).toEqual([1, 0]);
});

test.each([
  ['HEIC', { format: 'heic', storedSize: { width: 4032, height: 3024 } }, false],
  ['a 108 megapixel photo', { format: 'jpg', storedSize: { width: 12_000, height: 9000 } }, true],
])(
  '%s goes through the phone’s own decoder, which leaves nothing behind',
  async (_, photo, isShrunk) => {
    const converted = cached('converted.jpg', Uint8Array.of(1, 2, 3));
    const release = jest.fn();
    const shrunk = { release };
    Image.loadAsync.mockResolvedValue(shrunk);
    ImageManipulator.manipulate.mockReturnValue({
      release,
      renderAsync: async () => ({ release, saveAsync: async () => converted }),
    });
    const { bytes, orientation } = await readableBySkia({ ...photo, orientation: 6 }, 'file:///a');
    expect([[...bytes], orientation]).toEqual([[1, 2, 3], 1]);
    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(isShrunk ? shrunk : 'file:///a');
    expect(release).toHaveBeenCalledTimes(isShrunk ? 3 : 2);
    expect(new File(converted.uri).exists).toBe(false);
  },
);
