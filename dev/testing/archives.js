import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { exportLibrary } from '../../src/features/archive/lib/export/exportLibrary';
import { importArchive } from '../../src/features/archive/lib/import/importArchive';
import { previewImport } from '../../src/features/archive/lib/import/previewImport';
import { PICKED_ARCHIVE_PATH } from '../../src/features/archive/lib/temporaryPaths';

export const TEST_DRAWING = {
  strokes: [
    {
      color: '#282422',
      width: 3,
      points: [
        [10, 20, 0],
        [30, 40, 16],
      ],
    },
  ],
  width: 360,
  height: 240,
};

function encodeMember(content) {
  if (ArrayBuffer.isView(content)) return Uint8Array.from(content);
  return encodeMember(strToU8(typeof content === 'string' ? content : JSON.stringify(content)));
}

/** Returns a ZIP file. `members` maps a path to bytes, text or a JSON value. */
export function buildZip(members, options) {
  const entries = Object.entries(members).map(([path, content]) => [path, encodeMember(content)]);
  return zipSync(Object.fromEntries(entries), options);
}

/** Returns a ZIP file's members as text, by path. */
export function readTextMembers(zipBytes) {
  const entries = Object.entries(unzipSync(zipBytes));
  return Object.fromEntries(entries.map(([path, bytes]) => [path, strFromU8(bytes)]));
}

/** Returns a Day One journal. Each of `entries` overrides the fields of an entry on 2024-05-01. */
export function buildJournal(...entries) {
  const defaults = { creationDate: '2024-05-01T03:00:00Z', timeZone: 'Asia/Tokyo' };
  return {
    metadata: { version: '1.0' },
    entries: entries.map((fields, index) => ({ uuid: `ENTRY${index}`, ...defaults, ...fields })),
  };
}

/** Returns the bytes of each part of an export. */
export async function exportParts(services, options) {
  const parts = await exportLibrary(services, { language: 'en', ...options });
  return Promise.all(parts.map(({ path }) => services.fileStorage.readBytes(path)));
}

export async function previewZip(services, zipBytes) {
  await services.fileStorage.writeBytes(PICKED_ARCHIVE_PATH, zipBytes);
  return previewImport(services, services.fileStorage.getUri(PICKED_ARCHIVE_PATH));
}

export async function importZip(services, zipBytes, options) {
  return importArchive(services, await previewZip(services, zipBytes), options);
}
