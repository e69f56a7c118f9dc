// Opens a photo's file on a phone.
import type { OpenFile } from '@mistake-journal/scanner';
import { File } from 'expo-file-system';

export const openFile: OpenFile = async (uri) => {
  const file = new File(uri);
  if (!file.exists) throw new Error(`There is no file at ${uri}.`);
  return { length: file.size, read: () => file.bytes() };
};
