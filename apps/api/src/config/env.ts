// The server's settings, read once from the environment and an optional .env file.
import { createPrivateKey } from 'node:crypto';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import dotenv from 'dotenv';
import { z } from 'zod';
import { SetupError } from '../utils/SetupError';

const portRange = 'must be a whole number from 0 to 65535';
const commaList = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));
const folder = z.string().transform((path) => resolve(path));
const address = z.url({ protocol: /^https?$/, error: 'must be an http(s) address' });
const privateKey = z.string().transform((pem, context) => {
  try {
    // One-line settings files spell the key's line breaks as \n.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('must be the text of the .p8 file');
    return z.NEVER;
  }
});

const envSchema = z
  .object({
    PORT: z.coerce
      .number(portRange)
      .int(portRange)
      .min(0, portRange)
      .max(65_535, portRange)
      .default(4600),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: folder.prefault(join(homedir(), '.mistake-journal')),
    MONGODB_URI: z
      .string()
      .regex(/^mongodb(\+srv)?:\/\//, 'must start with mongodb:// or mongodb+srv://')
      .optional(),
    PUBLIC_URL: address.optional(),
    // Browsers name a page by its origin, whatever folder it is in.
    CORS_ORIGINS: commaList.pipe(z.array(address.transform((url) => new URL(url).origin))),
    TRUSTED_PROXIES: z.coerce.number('must be the number of proxies').int().min(0).default(0),
    REQUESTS_PER_MINUTE: z.coerce.number('must be a number').int().positive().default(30_000),
    STORAGE_PER_ACCOUNT_MB: z.coerce.number('must be a number').positive().default(2000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    APPLE_CLIENT_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: privateKey.optional(),
    APPLE_ISSUER: address.default('https://appleid.apple.com'),
    GOOGLE_WEB_CLIENT_ID: z.string().optional(),
    GOOGLE_IOS_CLIENT_ID: z.string().optional(),
    GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
    GOOGLE_ISSUER: address.default('https://accounts.google.com'),
  })
  .refine(
    ({ APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY }) =>
      !APPLE_TEAM_ID === !APPLE_KEY_ID && !APPLE_KEY_ID === !APPLE_PRIVATE_KEY,
    {
      path: ['APPLE_PRIVATE_KEY'],
      message: 'must be set together with APPLE_TEAM_ID and APPLE_KEY_ID',
    },
  );
export type Env = z.infer<typeof envSchema>;

let loaded: Env | undefined;

export function env(): Env {
  if (loaded) return loaded;
  dotenv.config({ quiet: true });
  const given = Object.entries(process.env).filter(([, value]) => value !== '');
  const result = envSchema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new SetupError(`The setting ${path.join('.')} is not valid: ${message}.`);
  }
  return (loaded = result.data);
}
