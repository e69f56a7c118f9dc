// Joins the app's own API client to the stand-in, through a link that tests can break.
import type { StandInAnswer, StandInRequest } from '@mistake-journal/shared/testing';
import { createApiClient } from '../../../apps/mobile/src/lib/api';

/** Rejecting means that no answer came. */
export type Link = (request: StandInRequest & { signal?: unknown }) => Promise<StandInAnswer>;

/** Reading a File takes real time, which a test on fake timers does not wait for. */
export class BytesFile extends File {
  constructor(
    readonly content: Uint8Array,
    name: string,
  ) {
    super([Uint8Array.from(content)], name, { type: 'image/jpeg' });
  }
}

function bodyOf(data: unknown): unknown {
  if (!(data instanceof FormData)) return data && JSON.parse(data as string);
  return { path: data.get('path'), file: (data.get('file') as BytesFile).content };
}

const failure = (response?: object): Error =>
  Object.assign(new Error('The request failed.'), { isAxiosError: true, response });

export function clientOver(link: Link) {
  const client = createApiClient('http://stand-in');
  client.defaults.adapter = async (config) => {
    const params = Object.entries(config.params ?? {}).filter(([, value]) => value !== undefined);
    const { status, body } = await new Promise<StandInAnswer>((resolve, reject) => {
      config.signal?.addEventListener?.('abort', reject);
      // As on a real device, the whole of a body counts as sent once it is in the system's buffer.
      const loaded = config.data?.get?.('file').size ?? config.data?.length;
      if (loaded) config.onUploadProgress?.({ loaded, bytes: loaded, lengthComputable: false });
      link({
        method: config.method!,
        path: config.url!,
        query: Object.fromEntries(params.map(([name, value]) => [name, String(value)])),
        body: bodyOf(config.data),
        signal: config.signal,
      }).then(resolve, reject);
    }).catch(() => Promise.reject(failure()));
    const response = { status, data: body, statusText: '', headers: {}, config };
    if (config.validateStatus!(status)) return response;
    throw failure(response);
  };
  return client;
}
