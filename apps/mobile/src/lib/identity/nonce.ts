// A nonce ties an identity token to the attempt that asked for it. Providers see only its hash.
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export async function createNonce(): Promise<{ nonce: string; hash: string }> {
  const nonce = randomUUID();
  return { nonce, hash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}
