// The reader on a phone. Hermes has no WebAssembly, so the worker runs in a hidden WebView.
import { readAsStringAsync } from 'expo-file-system/legacy';
import pLimit from 'p-limit';
import { newId } from '../ids';
import { watched } from '../watched';
import type { OpenLink } from './link.types';
import { LOST, pageCall, READY } from '@mistake-journal/reader/web-view';

/** A multiple of three, so that only the last slice is padded. */
const SLICE_BYTES = 3 * 2 ** 18;
const FULL_SLICE_LENGTH = (SLICE_BYTES / 3) * 4;

export interface HiddenPage {
  id: string;
  view: { current: { injectJavaScript(script: string): void } | null };
  onMessage(text: string): void;
  onLost(): void;
}

/** `HiddenPages` mounts a WebView for each. */
export const hiddenPages = watched<HiddenPage[]>();

export const openLink: OpenLink = (workerUri, { onMessage, onLost }) => {
  const inTurn = pLimit(1);
  let onReady: (() => void) | undefined;
  const whenReady = (): Promise<void> => new Promise((resolve) => (onReady = resolve));
  const page: HiddenPage = {
    id: newId(),
    view: { current: null },
    onLost,
    onMessage(text) {
      if (text === READY) onReady?.();
      else if (text === LOST) onLost();
      else onMessage(text);
    },
  };
  const inject = (script: string): void => page.view.current?.injectJavaScript(script);

  // The older file API encodes natively, and each slice is taken before the next is read.
  async function addFile(uri: string): Promise<void> {
    for (let position = 0; ; position += SLICE_BYTES) {
      const range = { position, length: SLICE_BYTES };
      const slice = await readAsStringAsync(uri, { encoding: 'base64', ...range });
      const taken = whenReady();
      inject(pageCall('add', slice));
      await taken;
      if (slice.length < FULL_SLICE_LENGTH) return;
    }
  }

  const starting = whenReady()
    .then(() => addFile(workerUri))
    .then(() => inject(pageCall('start')));
  hiddenPages.set([...(hiddenPages.get() ?? []), page]);

  return {
    send: (text) => starting.then(() => inject(pageCall('send', text))),
    deliver: (name, uri) =>
      inTurn(async () => {
        await addFile(uri);
        inject(pageCall('deliver', name));
      }),
    close: () => hiddenPages.set(hiddenPages.get()?.filter((other) => other !== page)),
  };
};
