// Opens a photo's blob or data address in a browser.
import type { OpenFile } from '@mistake-journal/scanner';

export const openFile: OpenFile = async (uri) => {
  const blob = await (await fetch(uri)).blob();
  return { length: blob.size, read: async () => new Uint8Array(await blob.arrayBuffer()) };
};
