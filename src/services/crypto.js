import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { encodeHex } from '../shared/lib/hex';

/** Returns the SHA-256 of a Uint8Array in hexadecimal. */
export async function computeSha256(bytes) {
  return encodeHex(await digest(CryptoDigestAlgorithm.SHA256, bytes));
}
