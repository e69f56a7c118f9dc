// Issues, checks, renews and revokes session tokens.
import { randomBytes, randomUUID, webcrypto } from 'node:crypto';
import { DAY } from '@mistake-journal/shared';
import { errors, jwtVerify, SignJWT } from 'jose';
import { SecretModel } from '../../models/secret.model';
import { UserModel, type UserDocument } from '../../models/user.model';
import { accountDeleted, ApiError } from '../../utils/ApiError';
import { isDeleted } from '../account/account.service';

const LIFETIME = 180 * DAY;
const RENEW_AFTER = DAY;

interface Claims {
  sub: string;
  sid: string;
  epoch: number;
  iat: number;
}

export interface Session {
  id: string;
  account: UserDocument;
  /** A fresh token for the same session, once the one presented is a day old. */
  renewedToken?: string;
}

let signingKey: webcrypto.CryptoKey;

export async function loadSigningKey(): Promise<void> {
  const secret = await SecretModel.findByIdAndUpdate(
    'sessions',
    { $setOnInsert: { value: randomBytes(32).toString('hex') } },
    { upsert: true, returnDocument: 'after' },
  );
  const bytes = Buffer.from(secret.value, 'hex');
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  signingKey = await webcrypto.subtle.importKey('raw', bytes, hmac, false, ['sign', 'verify']);
}

export function issueToken(
  account: UserDocument,
  sessionId: string = randomUUID(),
): Promise<string> {
  const claims = { sub: account._id, sid: sessionId, epoch: account.sessionEpoch };
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256', typ: 'JWT' })
    .setIssuedAt()
    .setExpirationTime(new Date(Date.now() + LIFETIME))
    .sign(signingKey);
}

const signInAgain = () => new ApiError(401, 'unauthorized', 'Sign in to continue.');

async function readClaims(token: string): Promise<Claims> {
  try {
    return (await jwtVerify<Claims>(token, signingKey, { algorithms: ['HS256'] })).payload;
  } catch (error) {
    throw error instanceof errors.JOSEError ? signInAgain() : error;
  }
}

export async function openSession(token: string): Promise<Session> {
  const { sub, sid, epoch, iat } = await readClaims(token);
  const account = await UserModel.findById(sub).lean<UserDocument>();
  if (!account) {
    // An account that is merely missing, as after a restored backup, must not clear its devices.
    if (!(await isDeleted(sub))) throw signInAgain();
    throw accountDeleted();
  }
  const isCurrent = epoch >= account.sessionEpoch || sid === account.keptSession;
  if (!isCurrent || account.revokedSessions.some(({ id }) => id === sid)) throw signInAgain();
  const isOld = Date.now() - iat * 1000 > RENEW_AFTER;
  return { id: sid, account, renewedToken: isOld ? await issueToken(account, sid) : undefined };
}

export async function revokeSession({ id, account }: Session): Promise<void> {
  const now = Date.now();
  const owner = { _id: account._id };
  await UserModel.updateOne(owner, { $push: { revokedSessions: { id, until: now + LIFETIME } } });
  await UserModel.updateOne(owner, { $pull: { revokedSessions: { until: { $lt: now } } } });
}

export async function revokeOtherSessions({ id, account }: Session): Promise<void> {
  await UserModel.updateOne({ _id: account._id }, { $inc: { sessionEpoch: 1 }, keptSession: id });
}
