// Reads a multipart upload into memory.
import { LIMITS } from '@mistake-journal/shared';
import type { RequestHandler } from 'express';
import multer from 'multer';
import { ApiError } from '../../utils/ApiError';

const readForm = multer({
  limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 8, fieldSize: 1024 },
}).single('file');

function refusalOf(error: unknown): ApiError {
  return error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? new ApiError(413, 'too_large', `An image can be at most ${LIMITS.uploadBytes / 2 ** 20} MB.`)
    : new ApiError(400, 'bad_request', 'An upload is a form with one JPEG named “file”.');
}

export const uploadBody: RequestHandler = (request, response, next) =>
  readForm(request, response, (error: unknown) =>
    next(error || !request.file ? refusalOf(error) : undefined),
  );
