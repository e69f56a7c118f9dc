import { Directory, File, Paths } from 'expo-file-system';
import { imageFilesOf } from './imageFiles';

const legacy = require('expo-file-system/legacy');
const bytes = Uint8Array.from([0xff, 0xd8, 0xff, 0xd9]);

test('an image is stored in the document folder, for its account alone', async () => {
  const files = imageFilesOf('ada');
  await files.write('images', 'a.jpg', bytes);
  expect(await files.read('images', 'a.jpg')).toEqual(bytes);
  expect(await files.uri('images', 'a.jpg')).toContain(Paths.document.uri);
  expect(await files.list('images')).toMatchObject([{ name: 'a.jpg', size: 4 }]);
  expect(await imageFilesOf('ben').read('images', 'a.jpg')).toBeNull();
  await files.removeAll();
  expect(await files.uri('images', 'a.jpg')).toBeNull();
});

test('a picked photo outlives the picker’s cache', async () => {
  const picked = new File(Paths.cache, 'picked.jpg');
  picked.write(bytes);
  const files = imageFilesOf('cy');
  await files.adopt('sources', 'b.jpg', picked.uri);
  picked.delete();
  expect(await files.read('sources', 'b.jpg')).toEqual(bytes);
});

test('a copy that fails leaves no file', async () => {
  const files = imageFilesOf('di');
  await expect(
    files.adopt('sources', 'c.jpg', new File(Paths.cache, 'gone.jpg').uri),
  ).rejects.toThrow();
  expect(await files.list('sources')).toEqual([]);
});

test('listing leaves the JS thread free, and skips a file that goes meanwhile', async () => {
  const files = imageFilesOf('eve');
  await files.write('images', 'd.jpg', bytes);
  const list = jest.spyOn(Directory.prototype, 'list');
  jest.spyOn(legacy, 'readDirectoryAsync').mockResolvedValueOnce(['d.jpg', 'removed-since.jpg']);
  expect(await files.list('images')).toEqual([
    { name: 'd.jpg', size: 4, modifiedAt: expect.any(Number) },
  ]);
  expect(list).not.toHaveBeenCalled();
});
