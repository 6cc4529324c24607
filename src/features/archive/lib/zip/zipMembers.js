import { Inflate, ZipPassThrough } from 'fflate';

import { concatenateBytes } from './concatenateBytes';
import { readView } from './zipDirectory';
import { createMemberError } from '../archiveErrors';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const LOCAL_HEADER_LENGTH = 30;

// Deflate expands at most 1,032 times, so one read inflates to at most 17 MB.
const READ_LENGTH = 16 * 1024;

function createDamageError(member, cause) {
  return createMemberError('archive_member_damaged', member.path, cause);
}

export function assertMemberSupported({ path, isEncrypted, method }) {
  if (isEncrypted) throw createMemberError('archive_encrypted', path, 'the member is encrypted');
  if (method !== STORED_METHOD && method !== DEFLATE_METHOD) {
    throw createMemberError('archive_unsupported_method', path, `unsupported method=${method}`);
  }
}

async function locateData(reader, member) {
  let offset = member.headerOffset + LOCAL_HEADER_LENGTH;
  if (offset <= reader.byteCount) {
    const header = await readView(reader, member.headerOffset, LOCAL_HEADER_LENGTH);
    offset += header.getUint16(26, true) + header.getUint16(28, true);
  }
  const endOffset = offset + member.compressedByteCount;
  if (endOffset > reader.byteCount) {
    throw createDamageError(member, `endOffset=${endOffset} is past the end of the file`);
  }
  return { startOffset: offset, endOffset };
}

function createDecompressor(member) {
  if (member.method === STORED_METHOD) return (bytes) => bytes;
  const chunks = [];
  const inflater = new Inflate((chunk) => chunks.push(chunk));
  return function inflateChunk(bytes, isFinal) {
    try {
      inflater.push(bytes, isFinal);
    } catch (error) {
      throw createDamageError(member, error.message);
    }
    return concatenateBytes(chunks.splice(0));
  };
}

/** Yields the member's content in chunks, then throws if its size or its CRC-32 is wrong. */
export async function* iterateMemberChunks(reader, member, monitor) {
  assertMemberSupported(member);
  const { startOffset, endOffset } = await locateData(reader, member);
  const decompressChunk = createDecompressor(member);
  // This stream is fflate's only public way to compute a CRC-32.
  const checksum = new ZipPassThrough(member.path);
  checksum.ondata = () => {};

  for (let offset = startOffset; offset < endOffset; offset += READ_LENGTH) {
    await monitor.yieldIfDue();
    const bytes = await reader.readBytes(offset, Math.min(READ_LENGTH, endOffset - offset));
    const chunk = decompressChunk(bytes, offset + READ_LENGTH >= endOffset);
    checksum.push(chunk);
    if (checksum.size > member.byteCount) break;
    yield chunk;
  }
  checksum.push(new Uint8Array(), true);
  if (checksum.size !== member.byteCount || (checksum.crc | 0) !== member.crc) {
    throw createDamageError(
      member,
      `content differs from byteCount=${member.byteCount} or its CRC`,
    );
  }
}

export async function readMemberBytes(reader, member, monitor) {
  const chunks = [];
  for await (const chunk of iterateMemberChunks(reader, member, monitor)) chunks.push(chunk);
  return concatenateBytes(chunks);
}
