// A small HTTP client for tests and benchmarks.

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed JSON, a Buffer for anything else, or undefined when empty. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert on its shape
  body: any;
}

export interface Client {
  get(path: string): Promise<Answer>;
  /** Sends FormData and strings as they are, and anything else as JSON. */
  post(path: string, body?: unknown): Promise<Answer>;
  delete(path: string): Promise<Answer>;
  /** `POST /media`. */
  upload(jpeg: Uint8Array, path?: string): Promise<Answer>;
}

export function clientFor(url: string, token?: string): Client {
  async function send(method: string, path: string, content?: unknown): Promise<Answer> {
    const isForm = content instanceof FormData;
    const response = await fetch(url + path, {
      method,
      headers: {
        accept: 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...(content !== undefined && !isForm && { 'content-type': 'application/json' }),
      },
      body: isForm || typeof content === 'string' ? content : JSON.stringify(content),
    });
    const { status, headers } = response;
    if (headers.get('content-type')?.includes('json')) {
      return { status, headers, body: await response.json() };
    }
    const bytes = Buffer.from(await response.arrayBuffer());
    return { status, headers, body: bytes.length ? bytes : undefined };
  }

  return {
    get: (path) => send('GET', path),
    post: (path, body) => send('POST', path, body),
    delete: (path) => send('DELETE', path),
    upload(jpeg, path) {
      const form = new FormData();
      if (path) form.set('path', path);
      form.set('file', new Blob([Uint8Array.from(jpeg)], { type: 'image/jpeg' }), 'image.jpg');
      return send('POST', '/media', form);
    },
  };
}
