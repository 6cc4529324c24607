import { strFromU8 } from 'fflate';

import { UserFacingError } from '../../../../shared/lib/errors';
import { assertWithinLimit } from '../../../../shared/lib/limits';
import { createMemberError } from '../archiveErrors';
import { MAX_MEMBER_COUNT } from '../archiveLimits';

// fflate reads a ZIP file either whole or from start to end. Reading one member of a file of
// several gigabytes needs its central directory. Offsets are those of PKWARE's APPNOTE.TXT, 4.3.

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTE_COUNT = 512 * MAX_MEMBER_COUNT;

function getUint64(view, offset) {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** Throws a RangeError if the range ends past the end of the file. */
export async function readView(reader, offset, length) {
  if (offset + length > reader.byteCount) {
    throw new RangeError(`offset=${offset} + length=${length} exceeds ${reader.byteCount} bytes`);
  }
  const bytes = await reader.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function locateDirectory(reader) {
  const maxTailLength = ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH;
  const tailLength = Math.min(reader.byteCount, maxTailLength);
  const tail = await readView(reader, reader.byteCount - tailLength, tailLength);
  let endOffset = tailLength - END_RECORD.length;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_RECORD.signature) endOffset -= 1;
  if (endOffset < 0) throw new RangeError('No end of central directory record');

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    const end = await readView(reader, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD_LENGTH);
    return {
      memberCount: getUint64(end, 32),
      byteCount: getUint64(end, 40),
      offset: getUint64(end, 48),
    };
  }
  return {
    memberCount: tail.getUint16(endOffset + 10, true),
    byteCount: tail.getUint32(endOffset + 12, true),
    offset: tail.getUint32(endOffset + 16, true),
  };
}

function applyZip64Fields(member, view, extraOffset, extraEndOffset) {
  let offset = extraOffset;
  while (offset + 4 <= extraEndOffset && view.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + view.getUint16(offset + 2, true);
  }
  offset += 4;
  for (const field of ['byteCount', 'compressedByteCount', 'headerOffset']) {
    if (member[field] === ZIP64_PLACEHOLDER && offset + 8 <= extraEndOffset) {
      member[field] = getUint64(view, offset);
      offset += 8;
    }
  }
}

function parseCentralHeader(view, offset) {
  if (view.getUint32(offset, true) !== CENTRAL_HEADER.signature) {
    throw new RangeError(`No central header at directory offset=${offset}`);
  }
  const nameOffset = offset + CENTRAL_HEADER.length;
  const nameLength = view.getUint16(offset + 28, true);
  const extraEndOffset = nameOffset + nameLength + view.getUint16(offset + 30, true);
  const name = strFromU8(new Uint8Array(view.buffer, view.byteOffset + nameOffset, nameLength));
  const member = {
    // Windows PowerShell writes backslashes, and bsdtar starts each name with "./".
    path: name.replaceAll('\\', '/').replace(/^(\.\/)+/, ''),
    isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
    method: view.getUint16(offset + 10, true),
    crc: view.getInt32(offset + 16, true),
    compressedByteCount: view.getUint32(offset + 20, true),
    byteCount: view.getUint32(offset + 24, true),
    headerOffset: view.getUint32(offset + 42, true),
  };
  applyZip64Fields(member, view, nameOffset + nameLength, extraEndOffset);
  return { member, nextOffset: extraEndOffset + view.getUint16(offset + 32, true) };
}

async function readCentralDirectory(reader, monitor) {
  const directory = await locateDirectory(reader);
  assertWithinLimit('archive_too_many_members', directory.memberCount, MAX_MEMBER_COUNT);
  if (directory.byteCount > MAX_DIRECTORY_BYTE_COUNT) {
    throw new RangeError(`The central directory has byteCount=${directory.byteCount}`);
  }
  const view = await readView(reader, directory.offset, directory.byteCount);
  const members = [];
  // Writers without ZIP64 let memberCount wrap at 65,536, so the byte count ends the loop.
  for (let offset = 0; offset < directory.byteCount;) {
    const { member, nextOffset } = parseCentralHeader(view, offset);
    members.push(member);
    offset = nextOffset;
    await monitor.yieldIfDue();
  }
  return members;
}

async function startsWithLocalHeader(reader) {
  if (reader.byteCount < 4) return false;
  return (await readView(reader, 0, 4)).getUint32(0, true) === LOCAL_HEADER_SIGNATURE;
}

function assertPathInsideArchive({ path }) {
  if (/^(\/.|[a-z]:)/i.test(path) || path.split('/').includes('..')) {
    throw createMemberError('archive_unsafe_path', path, 'the path leaves the archive');
  }
}

function isContentFile({ path }) {
  return path !== '' && !path.endsWith('/') && !/(^|\/)(__MACOSX\/|\._)/.test(path);
}

/** Lists the files of the ZIP file behind `reader`, without directories and macOS metadata. */
export async function listZipMembers(reader, monitor) {
  try {
    const members = await readCentralDirectory(reader, monitor);
    members.forEach(assertPathInsideArchive);
    return members.filter(isContentFile);
  } catch (error) {
    if (error.name !== 'RangeError') throw error;
    const code = (await startsWithLocalHeader(reader)) ? 'archive_damaged' : 'archive_not_zip';
    throw new UserFacingError(code, error.message);
  }
}
