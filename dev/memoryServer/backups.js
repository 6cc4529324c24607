import { randomUUID } from 'node:crypto';

import { HttpError } from './errors';
import { requireReadAccess, requireUploadAccess } from './subscriptions';
import { getTimestamp, MILLISECONDS_PER_DAY } from '../../src/shared/lib/dates';

export const MEBIBYTE = 1024 * 1024;
export const MAX_BATCH_RECORD_COUNT = 500;
export const MAX_BATCH_BYTE_COUNT = 8 * MEBIBYTE;
const RETENTION_MILLISECONDS = 30 * MILLISECONDS_PER_DAY;
const COUNT_KEYS = { entry: 'entries', note: 'notes', photo: 'photos', folder: 'folders' };

// `user.backups` holds the current backup, then the replaced ones, most recent first.
// A backup's `records` Map is in sequence order.

function getExpiryTime(backup) {
  return Date.parse(backup.replacedAt) + RETENTION_MILLISECONDS;
}

function listBackups(user) {
  return user.backups.filter((backup) => !backup.replacedAt || getExpiryTime(backup) > Date.now());
}

function requireReadableBackup(user, backupId) {
  requireReadAccess(user);
  const backup = listBackups(user).find(({ id }) => !backupId || id === backupId);
  if (!backup) throw new HttpError('backup_not_found');
  return backup;
}

function makeBackupCurrent(session, backup) {
  const otherBackups = session.user.backups.filter((other) => other !== backup);
  for (const other of otherBackups) other.replacedAt ??= getTimestamp();
  session.user.backups = [backup, ...otherBackups];
  return Object.assign(backup, { writer: session, replacedAt: null });
}

export function createBackup(session) {
  const createdAt = getTimestamp();
  return makeBackupCurrent(session, {
    id: randomUUID(),
    cursor: 0,
    createdAt,
    updatedAt: createdAt,
    pendingChangeCount: 0,
    records: new Map(),
  });
}

export function getPosition(backup) {
  return { backupId: backup.id, cursor: backup.cursor };
}

function summarizeBackup(backup) {
  const recordCounts = { entries: 0, notes: 0, photos: 0, folders: 0 };
  for (const { item } of backup.records.values()) {
    const countKey = COUNT_KEYS[item.type];
    if (countKey && item.data && !item.data.deletedAt) recordCounts[countKey] += 1;
  }
  const { createdAt, updatedAt, pendingChangeCount, writer } = backup;
  return {
    ...getPosition(backup),
    createdAt,
    updatedAt,
    deviceName: writer.deviceName,
    recordCounts,
    pendingChangeCount,
  };
}

export function getSnapshot({ user, session }) {
  const backup = requireReadableBackup(user);
  const [, ...replacedBackups] = listBackups(user);
  return {
    ...summarizeBackup(backup),
    isWriter: backup.writer === session,
    replacedBackups: replacedBackups.map((replacedBackup) => ({
      ...summarizeBackup(replacedBackup),
      replacedAt: replacedBackup.replacedAt,
      expiresAt: new Date(getExpiryTime(replacedBackup)).toISOString(),
    })),
  };
}

export function downloadItems({ user, query: { backupId, since = 0 } }) {
  const backup = requireReadableBackup(user, backupId);
  if (since > backup.cursor) throw new HttpError('backup_diverged');
  const page = { items: [], cursor: since };
  let pageByteCount = 0;
  for (const { item, sequence, byteCount } of backup.records.values()) {
    if (sequence <= since) continue;
    pageByteCount += byteCount;
    if (page.items.length === MAX_BATCH_RECORD_COUNT || pageByteCount > MAX_BATCH_BYTE_COUNT) break;
    page.items.push(item);
    page.cursor = sequence;
  }
  return { ...page, hasMore: page.cursor < backup.cursor };
}

export function downloadPhoto({ user, pathParameter: remoteKey }) {
  requireReadAccess(user);
  if (!user.photos.has(remoteKey)) throw new HttpError('photo_not_found');
  return user.photos.get(remoteKey);
}

function continueBackup(session, { backupId, cursor }) {
  const backup = requireReadableBackup(session.user, backupId);
  if (cursor !== backup.cursor) throw new HttpError('backup_diverged');
  return makeBackupCurrent(session, backup);
}

function startEmptyBackup(session) {
  requireUploadAccess(session.user);
  const [backup] = session.user.backups;
  return backup?.writer === session && backup.cursor === 0 ? backup : createBackup(session);
}

export function claimBackup({ state, session, body }) {
  const backup =
    body.mode === 'continue' ? continueBackup(session, body) : startEmptyBackup(session);
  for (const other of state.sessions.values()) {
    if (other.user === session.user && other !== session) other.isReplaced = true;
  }
  return getPosition(backup);
}

export function deleteBackup({ user }) {
  user.backups = [];
  user.photos.clear();
}
