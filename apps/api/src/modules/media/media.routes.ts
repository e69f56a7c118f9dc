// /media
import { Router } from 'express';
import { jsonBody } from '../../middleware/jsonBody';
import { requireSession } from '../auth/auth.middleware';
import { download, listMissing, remove, upload } from './media.controller';
import { withUpload } from './upload.middleware';

export const mediaRoutes = Router()
  .post('/', requireSession, withUpload(upload))
  .post('/missing', requireSession, jsonBody(), listMissing)
  .get('/:path', requireSession, download)
  .delete('/:path', requireSession, remove);
