// Structured logs on stderr. They never hold a token, a request body or a record.
import pino from 'pino';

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
  pino.destination({ fd: 2, sync: true }),
);
