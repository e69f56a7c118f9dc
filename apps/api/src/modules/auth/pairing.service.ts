// Single-use codes that sign a device in without an account provider.
import { createHash, randomInt } from 'node:crypto';
import { PairingCodeModel } from '../../models/pairingCode.model';
import { UserModel, type UserDocument } from '../../models/user.model';
import { ApiError } from '../../utils/ApiError';

// No 0, O, 1, I or L, which are easily mistaken for each other.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const GROUP_LENGTH = 5;
const LIFETIME_MS = 10 * 60_000;

const randomGroup = (): string =>
  Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** Case, spaces and dashes make no difference. */
function hashOf(code: string): string {
  const plain = code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\dA-Z]/g, '');
  return createHash('sha256').update(plain).digest('hex');
}

/** A device shows one code at a time, so its session's earlier code ends. The terminal has none. */
export async function issuePairingCode(
  ownerId: string,
  sessionId?: string,
): Promise<{ code: string; expiresAt: number }> {
  const code = `${randomGroup()}-${randomGroup()}`;
  const expiresAt = Date.now() + LIFETIME_MS;
  if (sessionId) await PairingCodeModel.deleteMany({ ownerId, sessionId });
  await PairingCodeModel.create({
    _id: hashOf(code),
    ownerId,
    sessionId,
    expiresAt: new Date(expiresAt),
  });
  return { code, expiresAt };
}

export async function redeemPairingCode(code: string): Promise<UserDocument> {
  const unused = { _id: hashOf(code), expiresAt: { $gt: new Date() } };
  const pairing = await PairingCodeModel.findOneAndDelete(unused).lean();
  const account = pairing && (await UserModel.findById(pairing.ownerId).lean<UserDocument>());
  if (account) return account;
  const message = 'That code is wrong, used or more than 10 minutes old. Get a new one.';
  throw new ApiError(401, 'invalid_code', message);
}

export async function cancelPairingCodes(ownerId: string): Promise<void> {
  await PairingCodeModel.deleteMany({ ownerId });
}
