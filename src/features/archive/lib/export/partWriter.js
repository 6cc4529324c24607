import { strToU8 } from 'fflate';

import { buildReadableCopy } from './readableCopy';
import { serializeRecord } from '../../../../shared/database/serializer';
import { getPhotoPath } from '../../../../shared/lib/photoPaths';
import { buildDrawingSvg } from '../../../drawing/lib/drawingSvg';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  getDrawingMemberPath,
  getPhotoMemberPath,
  getRecordFilePath,
  MANIFEST_PATH,
} from '../archiveFormat';
import { createZipWriter } from '../zip/zipWriter';

const RECORD_FILE_CHARACTER_COUNT = 100_000;

/**
 * Opens one standalone archive at `path`. Record files are numbered from `firstFileNumber`, so the
 * parts of an export can be extracted into one directory.
 */
export async function openPartWriter(fileStorage, { path, firstFileNumber, language, monitor }) {
  const fileWriter = await fileStorage.openWriter(path);
  const zip = createZipWriter(fileWriter);
  const folderIds = new Set();
  const missingPhotoIds = new Set();
  const recordFiles = [];
  let pendingJson = '';

  const addTextMember = (memberPath, text) => zip.addMember(memberPath, strToU8(text));

  function addRecord(type, record) {
    if (type === 'folder') folderIds.add(record.id);
    pendingJson += `${pendingJson ? ',' : ''}\n${JSON.stringify(serializeRecord(type, record))}`;
  }

  async function writeRecordFile() {
    recordFiles.push(getRecordFilePath(firstFileNumber + recordFiles.length));
    await addTextMember(recordFiles.at(-1), `[${pendingJson}\n]\n`);
    pendingJson = '';
  }

  async function addPhoto(photo) {
    addRecord('photo', photo);
    if (zip.hasMember(getPhotoMemberPath(photo.id))) return;
    if (await fileStorage.hasFile(getPhotoPath(photo.id))) {
      const bytes = await fileStorage.readBytes(getPhotoPath(photo.id));
      await zip.addMember(getPhotoMemberPath(photo.id), bytes, { level: 0 });
    } else {
      missingPhotoIds.add(photo.id);
    }
    await monitor.yieldIfDue();
  }

  return {
    canHoldGroup({ photos }, limits) {
      if (pendingJson === '' && recordFiles.length === 0) return true;
      const photoByteCount = photos.reduce((sum, photo) => sum + photo.byteCount, 0);
      return (
        zip.getByteCount() + photoByteCount < limits.byteCount &&
        zip.getMemberCount() + photos.length < limits.memberCount
      );
    },

    /** Writes a RecordGroup. All of its records go into one record file. */
    async addGroup(group) {
      const { type, record, photos, drawing, folder } = group;
      if (folder && !folderIds.has(folder.id)) addRecord('folder', folder);
      if (type !== 'photo') addRecord(type, record);
      for (const photo of photos) await addPhoto(photo);
      if (drawing) {
        addRecord('drawing', drawing);
        await addTextMember(getDrawingMemberPath(drawing.id), buildDrawingSvg(drawing));
      }
      if (type === 'entry' || type === 'note') {
        const copy = buildReadableCopy(group, { language, hasMember: zip.hasMember });
        await addTextMember(copy.path, copy.markdown);
      }
      if (pendingJson.length >= RECORD_FILE_CHARACTER_COUNT) await writeRecordFile();
    },

    async finishPart(manifestFields) {
      if (pendingJson) await writeRecordFile();
      const manifest = {
        format: FORMAT_NAME,
        formatVersion: FORMAT_VERSION,
        ...manifestFields,
        recordFiles,
      };
      await addTextMember(MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`);
      await zip.writeDirectory();
      return {
        byteCount: zip.getByteCount(),
        recordFileCount: recordFiles.length,
        missingPhotoCount: missingPhotoIds.size,
      };
    },

    close: () => fileWriter.close(),
  };
}
