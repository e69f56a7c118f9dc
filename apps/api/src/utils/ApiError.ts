// The one error type that becomes an HTTP answer: `{error: {code, message}}`.
import type { z } from 'zod';

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Checks part of a request against a schema, and refuses it with the first problem found. */
export function parseRequest<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new ApiError(400, 'bad_request', path.length ? `${path.join('.')}: ${message}` : message);
}

export const accountDeleted = (): ApiError =>
  new ApiError(401, 'account_deleted', 'This account has been deleted.');

export const databaseAway = (): ApiError =>
  new ApiError(503, 'unavailable', 'The database is not answering. Try again shortly.');

export const diskFull = (): ApiError =>
  new ApiError(507, 'disk_full', 'The server’s disk is full. Changes will sync once it has room.');
