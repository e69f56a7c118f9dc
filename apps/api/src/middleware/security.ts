// Security headers, and which other origins may call the API.
import { RENEWED_TOKEN_HEADER } from '@mistake-journal/shared';
import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { env } from '../config/env';

const SELF = "'self'";
const LOCAL_FILES = [SELF, 'blob:', 'data:'];

export function security(): RequestHandler[] {
  return [
    helmet({
      contentSecurityPolicy: {
        directives: {
          scriptSrc: [SELF, "'wasm-unsafe-eval'"],
          workerSrc: [SELF, 'blob:'],
          frameSrc: [SELF, 'blob:'],
          styleSrc: [SELF, "'unsafe-inline'"],
          imgSrc: LOCAL_FILES,
          fontSrc: LOCAL_FILES,
          mediaSrc: LOCAL_FILES,
          connectSrc: LOCAL_FILES,
          // A server on the local network speaks plain HTTP.
          upgradeInsecureRequests: null,
        },
      },
      // Browsers complain of this header over plain HTTP, and the app opens no windows.
      crossOriginOpenerPolicy: false,
      strictTransportSecurity: { includeSubDomains: false },
    }),
    cors({ origin: env().CORS_ORIGINS, exposedHeaders: [RENEWED_TOKEN_HEADER], maxAge: 3600 }),
  ];
}
