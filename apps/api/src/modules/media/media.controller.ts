// HTTP for images.
import { imagePathSchema, PATHS_PER_CHECK } from '@mistake-journal/shared';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { parseRequest } from '../../utils/ApiError';
import { accountOf } from '../auth/auth.middleware';
import { findMissingImages, readImage, removeImage, storeImage } from './media.service';

type ImageRequest = Request<{ path: string }>;

const uploadSchema = z.object({ path: imagePathSchema.optional() });
const pathsSchema = z.object({ paths: z.array(imagePathSchema).max(PATHS_PER_CHECK) });

export async function upload(request: Request, response: Response): Promise<void> {
  const { path } = parseRequest(uploadSchema, request.body);
  response.json(await storeImage(accountOf(response), request.file!.buffer, path));
}

export async function download(request: ImageRequest, response: Response): Promise<void> {
  const jpeg = await readImage(accountOf(response)._id, request.params.path);
  response.type('jpeg').send(jpeg);
}

export async function listMissing(request: Request, response: Response): Promise<void> {
  const { paths } = parseRequest(pathsSchema, request.body);
  response.json(await findMissingImages(accountOf(response)._id, paths));
}

export async function remove(request: ImageRequest, response: Response): Promise<void> {
  await removeImage(accountOf(response)._id, request.params.path);
  response.status(204).end();
}
