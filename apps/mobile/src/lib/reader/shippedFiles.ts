// Where the reader's own files are. None is fetched or copied until it is first asked for.
import { Asset } from 'expo-asset';

export async function shippedFileUri(name: string): Promise<string> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- made by metro.config.js
  const assets: Record<string, number> = require('../../../generated/reader/assets');
  const { localUri, uri } = await Asset.fromModule(assets[name]).downloadAsync();
  return localUri ?? uri;
}
