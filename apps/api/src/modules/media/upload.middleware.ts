// Reads a multipart upload into memory, once there is room for it there.
import { finished } from 'node:stream/promises';
import { LIMITS } from '@mistake-journal/shared';
import type { RequestHandler } from 'express';
import multer from 'multer';
import { ApiError } from '../../utils/ApiError';
import { budget } from '../../utils/budget';
import { lanes } from '../../utils/lanes';
import { accountOf } from '../auth/auth.middleware';

// Uploads past these wait unread. One account's slow ones cannot take all of the room.
const bytesInMemory = budget(8 * LIMITS.uploadBytes);
const inOwnersTurn = lanes(6);

const readForm = multer({
  limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 8, fieldSize: 1024 },
}).single('file');

function refusalOf(error: unknown): ApiError {
  return error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? new ApiError(413, 'too_large', `An image can be at most ${LIMITS.uploadBytes / 2 ** 20} MB.`)
    : new ApiError(400, 'bad_request', 'An upload is a form with one JPEG named “file”.');
}

/** The room is held until `handle` has ended, even if the client has gone by then. */
export const withUpload =
  (handle: RequestHandler): RequestHandler =>
  (request, response, next) => {
    const stated = Number(request.headers['content-length']) || Infinity;
    async function receive(): Promise<void> {
      if (request.destroyed) return;
      const error = await new Promise((resolve) => {
        readForm(request, response, resolve);
        finished(request).catch(resolve);
      });
      if (error || !request.file) throw refusalOf(error);
      await handle(request, response, next);
    }
    return inOwnersTurn(accountOf(response)._id, () =>
      bytesInMemory(Math.min(stated, LIMITS.uploadBytes), receive),
    );
  };
