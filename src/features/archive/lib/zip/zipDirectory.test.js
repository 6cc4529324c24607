import { Buffer } from 'node:buffer';
import { crc32 } from 'node:zlib';

import { listZipMembers } from './zipDirectory';
import { readMemberBytes } from './zipMembers';
import { createTaskMonitor } from '../taskMonitor';

const MEMBER_OFFSET = 5_000_000_000;
const NAME = Buffer.from('Journal.json');
const CONTENT = Buffer.from('{"entries": []}');

/** Returns `length` bytes. Each of `fields` is `[offset, byte count, little-endian value]`. */
function buildRecord(length, fields) {
  const bytes = Buffer.alloc(length);
  for (const [offset, byteCount, value] of fields) bytes.writeUIntLE(value, offset, byteCount);
  return bytes;
}

/** Returns a reader of a ZIP64 file whose one member follows MEMBER_OFFSET zero bytes. */
function createZip64Reader(memberCount = 1) {
  const member = Buffer.concat([
    buildRecord(30, [
      [0, 4, 0x04034b50],
      [26, 2, NAME.length],
    ]),
    NAME,
    CONTENT,
  ]);
  const directory = Buffer.concat([
    buildRecord(46, [
      [0, 4, 0x02014b50],
      [16, 4, crc32(CONTENT)],
      ...[20, 24, 42].map((offset) => [offset, 4, 0xffffffff]),
      [28, 2, NAME.length],
      [30, 2, 9 + 28],
    ]),
    NAME,
    buildRecord(9, [
      [0, 2, 0x5455],
      [2, 2, 5],
    ]),
    buildRecord(28, [
      [0, 2, 1],
      [2, 2, 24],
      [4, 6, CONTENT.length],
      [12, 6, CONTENT.length],
      [20, 6, MEMBER_OFFSET],
    ]),
  ]);
  const directoryOffset = MEMBER_OFFSET + member.length;
  const tail = Buffer.concat([
    member,
    directory,
    buildRecord(56, [
      [0, 4, 0x06064b50],
      [32, 6, memberCount],
      [40, 6, directory.length],
      [48, 6, directoryOffset],
    ]),
    buildRecord(20, [
      [0, 4, 0x07064b50],
      [8, 6, directoryOffset + directory.length],
    ]),
    buildRecord(22, [
      [0, 4, 0x06054b50],
      [16, 4, 0xffffffff],
    ]),
  ]);
  return {
    byteCount: MEMBER_OFFSET + tail.length,
    readBytes: async (offset, length) =>
      Uint8Array.from({ length }, (_, index) => tail[offset + index - MEMBER_OFFSET] ?? 0),
  };
}

test('reads a member past 4 GB in a ZIP64 file', async () => {
  const reader = createZip64Reader();
  const monitor = createTaskMonitor();

  const [member] = await listZipMembers(reader, monitor);

  expect(member).toMatchObject({ path: 'Journal.json', headerOffset: MEMBER_OFFSET });
  expect(Buffer.from(await readMemberBytes(reader, member, monitor))).toEqual(CONTENT);
});

test('rejects a file with more members than the limit', async () => {
  await expect(
    listZipMembers(createZip64Reader(200_001), createTaskMonitor()),
  ).rejects.toMatchObject({
    code: 'archive_too_many_members',
    details: { limit: 200_000 },
  });
});
