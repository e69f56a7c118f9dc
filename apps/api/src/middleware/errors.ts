// The one place where a failure becomes an HTTP answer.
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { mongo } from 'mongoose';
import { logger } from '../config/logger';
import { ApiError } from '../utils/ApiError';

/** What Express and its body parser add to the errors that they raise. */
interface HttpError {
  status?: number;
  type?: string;
  limit?: number;
}

const DATABASE_AWAY = [
  mongo.MongoNetworkError,
  mongo.MongoServerSelectionError,
  mongo.MongoOperationTimeoutError,
];

const sizeOf = (bytes: number): string =>
  bytes >= 2 ** 20 ? `${bytes / 2 ** 20} MB` : `${bytes / 2 ** 10} KB`;

function asApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (DATABASE_AWAY.some((kind) => error instanceof kind)) {
    return new ApiError(503, 'unavailable', 'The database is not answering. Try again shortly.');
  }
  const { status = 500, type, limit = 0 } = error as HttpError;
  if (type === 'entity.too.large') {
    return new ApiError(413, 'too_large', `This request can be at most ${sizeOf(limit)}.`);
  }
  if (type === 'entity.parse.failed') {
    return new ApiError(400, 'bad_request', 'The body is not a valid JSON object.');
  }
  return status < 500
    ? new ApiError(status, 'bad_request', 'The request could not be read.')
    : new ApiError(500, 'internal', 'Something went wrong on the server.');
}

export const unknownRoute: RequestHandler = () => {
  throw new ApiError(404, 'not_found', 'There is nothing at this address.');
};

export const answerWithError: ErrorRequestHandler = (error, request, response, _next) => {
  const { status, code, message } = asApiError(error);
  if (status >= 500) logger.error({ err: error, method: request.method, path: request.path }, code);
  if (response.headersSent) response.destroy();
  else response.status(status).json({ error: { code, message } });
};
