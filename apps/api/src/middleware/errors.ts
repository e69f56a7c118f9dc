// The one place where a failure becomes an HTTP answer.
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { mongo } from 'mongoose';
import { logger } from '../config/logger';
import { hasRoom } from '../database/diskRoom';
import { ApiError, databaseAway, diskFull } from '../utils/ApiError';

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

const OUT_OF_DISK = 14_031;

const sizeOf = (bytes: number): string =>
  bytes >= 2 ** 20 ? `${bytes / 2 ** 20} MB` : `${bytes / 2 ** 10} KB`;

async function asApiError(error: unknown): Promise<ApiError> {
  if (error instanceof ApiError) return error;
  if (DATABASE_AWAY.some((kind) => error instanceof kind)) {
    return (await hasRoom()) ? databaseAway() : diskFull();
  }
  if (error instanceof mongo.MongoServerError && error.code === OUT_OF_DISK) return diskFull();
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

export const answerWithError: ErrorRequestHandler = async (error, request, response, _next) => {
  const { status, code, message } = await asApiError(error);
  // A full disk is logged once, by its watch.
  if (status >= 500 && code !== 'disk_full')
    logger.error({ err: error, method: request.method, path: request.path }, code);
  if (response.headersSent) response.destroy();
  else response.status(status).json({ error: { code, message } });
};
