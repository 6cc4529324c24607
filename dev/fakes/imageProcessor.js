import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';

import { fitWithinSide } from '../../src/shared/lib/imageSize';

const JPEG_START = [0xff, 0xd8, 0xff, 0xe0];
const JPEG_END = [0xff, 0xd9];
const SOURCE_SIZE = { width: 4032, height: 3024 };

/**
 * Decodes nothing: the output is the source's hash between JPEG markers. The source of a file://
 * URI is that file's bytes, and of any other URI its text. One that contains "unreadable" fails.
 */
export function createFakeImageProcessor(fileStorage) {
  async function readSource(uri) {
    if (!uri.startsWith('file://')) return Buffer.from(uri);
    const reader = await fileStorage.openReader(uri);
    const bytes = await reader.readBytes(0, reader.byteCount);
    await reader.close();
    return Buffer.from(bytes);
  }

  return {
    async encodeJpeg(sourceUri, { maxSide }) {
      const source = await readSource(sourceUri);
      if (source.includes('unreadable')) throw new Error(`Cannot decode sourceUri=${sourceUri}`);
      const bytes = Buffer.concat([
        Buffer.from(JPEG_START),
        createHash('sha256').update(source).digest(),
        Buffer.from(JPEG_END),
      ]);
      return { bytes: new Uint8Array(bytes), ...fitWithinSide(SOURCE_SIZE, maxSide) };
    },
  };
}
