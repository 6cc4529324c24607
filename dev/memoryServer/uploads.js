import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';

import {
  createBackup,
  getPosition,
  MAX_BATCH_BYTE_COUNT,
  MAX_BATCH_RECORD_COUNT,
  MEBIBYTE,
} from './backups';
import { HttpError } from './errors';
import { requireUploadAccess } from './subscriptions';
import { getTimestamp } from '../../src/shared/lib/dates';

const MAX_RECORD_BYTE_COUNT = 4 * MEBIBYTE;
const MAX_PHOTO_BYTE_COUNT = 10 * MEBIBYTE;
const ID_PATTERN = /^(settings|[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})$/i;

function countJsonBytes(value) {
  return value === null ? 0 : Buffer.byteLength(JSON.stringify(value));
}

/** Returns the current backup, if there is one. */
function authorizeUpload({ user, session, headers }) {
  requireUploadAccess(user);
  const [backup] = user.backups;
  if (backup && backup.writer !== session) throw new HttpError('not_backup_writer');
  const hasWrongId = headers.has('X-Backup-Id') && headers.get('X-Backup-Id') !== backup?.id;
  if (hasWrongId || Number(headers.get('X-Backup-Cursor')) > (backup?.cursor ?? 0)) {
    throw new HttpError('backup_diverged');
  }
  return backup;
}

function enforceQuota({ state, user }, addedByteCount) {
  let usedByteCount = 0;
  for (const bytes of user.photos.values()) usedByteCount += bytes.length;
  for (const { records } of user.backups) {
    for (const record of records.values()) usedByteCount += record.byteCount;
  }
  if (addedByteCount > 0 && usedByteCount + addedByteCount > state.quotaByteCount) {
    throw new HttpError('quota_exceeded');
  }
}

function storeItems(request, items) {
  const currentBackup = authorizeUpload(request);
  const newRecords = [];
  const rejectedItems = [];
  let addedByteCount = 0;
  for (const item of items) {
    if (!ID_PATTERN.test(item.id)) throw new HttpError('invalid_request');
    const storedRecord = currentBackup?.records.get(item.id);
    if (item.revision < storedRecord?.item.revision) throw new HttpError('backup_diverged');
    if (item.revision === storedRecord?.item.revision) continue;
    const byteCount = countJsonBytes(item.data);
    if (byteCount > MAX_RECORD_BYTE_COUNT) {
      rejectedItems.push({ id: item.id, code: 'record_too_large' });
    } else if (item.data?.remoteKey && !request.user.photos.has(item.data.remoteKey)) {
      rejectedItems.push({ id: item.id, code: 'photo_missing' });
    } else {
      newRecords.push({ item, byteCount });
      addedByteCount += byteCount - (storedRecord?.byteCount ?? 0);
    }
  }
  enforceQuota(request, addedByteCount);

  const backup = currentBackup ?? createBackup(request.session);
  for (const record of newRecords) {
    backup.cursor += 1;
    backup.updatedAt = getTimestamp();
    backup.records.delete(record.item.id);
    backup.records.set(record.item.id, { ...record, sequence: backup.cursor });
  }
  const isReplay = items.length > 0 && newRecords.length + rejectedItems.length === 0;
  return { backup, rejectedItems, isReplay };
}

export function uploadBatch(request) {
  const { items, pendingChangeCount } = request.body;
  if (countJsonBytes(request.body) > MAX_BATCH_BYTE_COUNT) throw new HttpError('payload_too_large');
  const hasDuplicateId = new Set(items.map((item) => item.id)).size < items.length;
  if (items.length > MAX_BATCH_RECORD_COUNT || hasDuplicateId || pendingChangeCount < 0) {
    throw new HttpError('invalid_request');
  }
  const { backup, rejectedItems, isReplay } = storeItems(request, items);
  if (!isReplay) backup.pendingChangeCount = pendingChangeCount;
  return { ...getPosition(backup), rejectedItems };
}

export function uploadItem(request) {
  const item = { ...request.body, id: request.pathParameter };
  const { backup, rejectedItems } = storeItems(request, [item]);
  if (rejectedItems.length > 0) throw new HttpError(rejectedItems[0].code);
  return getPosition(backup);
}

export function uploadPhoto(request) {
  const { user, session, body: bytes, pathParameter: remoteKey } = request;
  const backup = authorizeUpload(request);
  if (bytes.length > MAX_PHOTO_BYTE_COUNT) throw new HttpError('payload_too_large');
  if (createHash('sha256').update(bytes).digest('hex') !== remoteKey) {
    throw new HttpError('photo_hash_mismatch');
  }
  if (!user.photos.has(remoteKey)) enforceQuota(request, bytes.length);
  if (!backup) createBackup(session);
  user.photos.set(remoteKey, bytes);
}
