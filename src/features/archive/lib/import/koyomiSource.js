import { z } from 'zod';

import { attachMember } from './photoMembers';
import { deserializeRecord } from '../../../../shared/database/serializer';
import { parseNoteHtml } from '../../../../shared/lib/noteHtml';
import { assertMemberWithinLimit, createMemberError } from '../archiveErrors';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  getPhotoMemberPath,
  MANIFEST_PATH,
  RECORD_FILE_PATTERN,
} from '../archiveFormat';
import { MAX_RECORD_FILE_MEGABYTES } from '../archiveLimits';
import { readMemberBytes } from '../zip/zipMembers';

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  partNumber: z.int().positive(),
  isLastPart: z.boolean(),
  recordFiles: z.array(z.string().regex(RECORD_FILE_PATTERN)),
});

function createFieldError({ path }, field) {
  return createMemberError('archive_invalid_field', path, `invalid field=${field}`, { field });
}

async function readJsonMember(reader, member, monitor) {
  assertMemberWithinLimit(member, MAX_RECORD_FILE_MEGABYTES);
  const bytes = await readMemberBytes(reader, member, monitor);
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw createMemberError('archive_invalid_json', member.path, error.message);
  }
}

function parseManifest(member, json) {
  if (json.formatVersion > FORMAT_VERSION) {
    throw createMemberError('schema_too_new', member.path, `formatVersion=${json.formatVersion}`);
  }
  const { data, error } = manifestSchema.safeParse(json);
  if (error) throw createFieldError(member, error.issues[0].path.join('.'));
  return data;
}

function parseItems(member, json) {
  if (!Array.isArray(json)) throw createFieldError(member, '[]');
  return json.map((item, index) => {
    try {
      return { record: deserializeRecord(item), type: item.type };
    } catch (error) {
      if (error.code !== 'invalid_record') throw error;
      throw createFieldError(member, `[${index}].${error.details.field}`);
    }
  });
}

/** Rebuilds the RecordGroups of one record file. A folder is a group of its own. */
function groupItems(member, items) {
  const groups = items
    .filter(({ type }) => type !== 'photo' && type !== 'drawing')
    .map((item) => ({ ...item, photos: [] }));
  const groupsByOwner = new Map(groups.map((group) => [group.type + group.record.id, group]));
  const findOwnerGroup = (record) => groupsByOwner.get(record.ownerType + record.ownerId);
  const photosById = new Map();

  for (const [index, { type, record }] of items.entries()) {
    if (type === 'photo') photosById.set(record.id, record);
    if (type !== 'drawing') continue;
    if (!findOwnerGroup(record)) throw createFieldError(member, `[${index}].ownerId`);
    findOwnerGroup(record).drawing = record;
  }

  const shownPhotos = new Set();
  for (const group of groups.filter(({ type }) => type === 'note')) {
    const { photoIds } = parseNoteHtml(group.record.bodyHtml);
    group.photos = photoIds.map((id) => photosById.get(id)).filter(Boolean);
    group.photos.forEach((photo) => shownPhotos.add(photo));
  }
  for (const photo of photosById.values()) {
    if (shownPhotos.has(photo)) continue;
    const ownerGroup = findOwnerGroup(photo);
    if (ownerGroup?.record.deletedAt === photo.deletedAt) ownerGroup.photos.push(photo);
    else groups.push({ type: 'photo', record: photo, photos: [photo] });
  }
  return groups;
}

async function findParts({ reader, members }, monitor) {
  const parts = [];
  for (const member of members.filter(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`))) {
    const json = await readJsonMember(reader, member, monitor);
    if (json?.format !== FORMAT_NAME) continue;
    const rootPath = member.path.slice(0, -MANIFEST_PATH.length);
    parts.push({ ...parseManifest(member, json), rootPath });
  }
  return parts.sort((first, second) => first.partNumber - second.partNumber);
}

/** Parts that were extracted into one directory share the last manifest, so this lists more. */
function listRecordFiles(membersByPath, { rootPath, recordFiles }) {
  const missingFile = recordFiles.find((path) => !membersByPath.has(rootPath + path));
  if (missingFile) {
    throw createMemberError('archive_member_missing', missingFile, 'the manifest lists it');
  }
  return [...membersByPath.keys()]
    .filter((path) => path.startsWith(rootPath))
    .filter((path) => RECORD_FILE_PATTERN.test(path.slice(rootPath.length)))
    .sort()
    .map((path) => membersByPath.get(path));
}

/** Returns the ImportSource of the Koyomi Diary parts in `zip`, or null if it has none. */
export async function openKoyomiSource(zip, monitor) {
  const parts = await findParts(zip, monitor);
  if (parts.length === 0) {
    const isRecordFile = ({ path }) =>
      RECORD_FILE_PATTERN.test(path.split('/').slice(-2).join('/'));
    if (!zip.members.some(isRecordFile)) return null;
    throw createMemberError('archive_member_missing', MANIFEST_PATH, 'record files need it');
  }
  const membersByPath = new Map(zip.members.map((member) => [member.path, member]));
  const { partNumber, isLastPart } = parts.at(-1);

  return {
    format: 'koyomi',
    partNumber: isLastPart && partNumber <= parts.length ? null : partNumber,
    async *iterateGroups() {
      for (const part of parts) {
        const attachFile = (photo) =>
          attachMember(photo, membersByPath.get(part.rootPath + getPhotoMemberPath(photo.id)));
        for (const member of listRecordFiles(membersByPath, part)) {
          const items = parseItems(member, await readJsonMember(zip.reader, member, monitor));
          for (const group of groupItems(member, items)) {
            yield { ...group, photos: group.photos.map(attachFile) };
          }
        }
      }
    },
  };
}
