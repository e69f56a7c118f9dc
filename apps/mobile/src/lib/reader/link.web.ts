// The reader in a browser: a worker of the page.
import type { FileDelivery } from '@mistake-journal/reader/messages';
import type { OpenLink } from './link.types';

async function blobAt(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`A file of the page reader is missing (${response.status}).`);
  return response.blob();
}

export const openLink: OpenLink = (workerUri, { onMessage, onLost }) => {
  const closing = new AbortController();
  const starting = blobAt(workerUri).then((code) => {
    closing.signal.throwIfAborted();
    // Hosts do not serve an asset as a script.
    const address = URL.createObjectURL(new Blob([code], { type: 'text/javascript' }));
    const worker = new Worker(address);
    worker.onmessage = ({ data }: MessageEvent<string>) => onMessage(data);
    worker.onerror = onLost;
    closing.signal.onabort = () => {
      worker.terminate();
      URL.revokeObjectURL(address);
    };
    return worker;
  });
  return {
    send: async (text) => (await starting).postMessage(text),
    deliver: async (name, uri) =>
      (await starting).postMessage({ name, blob: await blobAt(uri) } satisfies FileDelivery),
    close: () => closing.abort(),
  };
};
