import { digest } from 'expo-crypto';

import { computeSha256 } from './crypto';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: jest.fn(),
}));

test('encodes the digest as hexadecimal with leading zeros', async () => {
  digest.mockResolvedValue(Uint8Array.of(0x00, 0x0a, 0xff).buffer);

  expect(await computeSha256(Uint8Array.of(1))).toBe('000aff');
  expect(digest).toHaveBeenCalledWith('SHA-256', Uint8Array.of(1));
});
