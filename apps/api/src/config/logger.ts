// Structured logs on stderr. They never hold a token, a request body or a record.
import pino from 'pino';

// A line that a full disk refuses is lost, and must not end the server.
const stderr = pino.destination({ fd: 2, sync: true, maxLength: 2 ** 20 }).on('error', () => {});

export const logger = pino(
  {
    base: undefined,
    serializers: {
      // Database and parser errors quote the data that they failed on, so the message is left out.
      err: (error: Error & { code?: unknown }) => ({
        type: error.name,
        code: error.code,
        stack: error.stack?.split('\n').filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line)),
      }),
    },
  },
  stderr,
);
