import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { inspectPhoto } from './inspect';
import { PhotoError } from './photoError';
import { openWithinLimit } from './photoInput';

const noise = () =>
  sharp({
    create: {
      width: 200,
      height: 120,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  });
const camera = () =>
  noise()
    .withExif({ IFD2: { FocalLengthIn35mmFilm: '26' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

test('reads the focal length, and takes the orientation out of the bytes', async () => {
  const file = inspectPhoto(await camera(), 'a.jpg');
  expect(file).toMatchObject({ format: 'jpg', focalLength: 26, orientation: 6 });
  expect((await sharp(file.bytes).metadata()).orientation).toBe(1);
});

test('accepts a JPEG with a video after its end, as motion photos have', async () => {
  expect(inspectPhoto(Buffer.concat([await camera(), Buffer.alloc(5000, 7)]), 'a.jpg').format).toBe(
    'jpg',
  );
});

test.each(['jpeg', 'png', 'webp', 'avif'])('names a %s file that is cut short', async (format) => {
  const bytes = await noise().toFormat(format).toBuffer();
  expect(inspectPhoto(bytes, 'whole').storedSize).toEqual({ width: 200, height: 120 });
  expect(() => inspectPhoto(bytes.subarray(0, bytes.length >> 1), 'half')).toThrow(
    '“half” is cut short',
  );
});

test('names a file that is empty or no image', () => {
  expect(() => inspectPhoto(new Uint8Array(), 'a.jpg')).toThrow('“a.jpg” is empty');
  expect(() => inspectPhoto(Buffer.from('%PDF-1.7 and so on'), 'b.jpg')).toThrow(
    '“b.jpg” is not an image',
  );
});

test('refuses too many pixels from the header, and too many bytes without reading them', async () => {
  const png = await noise().png().toBuffer();
  png.writeUInt32BE(11_000, 16);
  png.writeUInt32BE(10_001, 20);
  expect(() => inspectPhoto(png, 'wide.png')).toThrow('limit of 110 megapixels');
  const open = async () => ({ length: 60 * 2 ** 20 + 1, read: expect.unreachable });
  await expect(openWithinLimit(open, { uri: '', name: 'big.jpg' })).rejects.toThrow(
    '“big.jpg” is larger than the limit of 60 MB',
  );
});

test('a damaged header is accepted or refused by name, and never throws anything else', async () => {
  const whole = await camera();
  const damage = fc.array(fc.tuple(fc.nat(400), fc.nat(255)), { maxLength: 12 });
  fc.assert(
    fc.property(damage, fc.nat(whole.length), (changes, length) => {
      const bytes = Uint8Array.from(whole);
      for (const [at, value] of changes) bytes[at] = value;
      for (const file of [bytes, bytes.subarray(0, length)]) {
        try {
          expect(inspectPhoto(file, 'a.jpg').orientation).toBeLessThanOrEqual(8);
        } catch (error) {
          expect(error).toBeInstanceOf(PhotoError);
        }
      }
    }),
    { seed: 7, numRuns: 500 },
  );
});
