/** The table and the columns of each record type. A column has its record field's name. */
export const RECORD_TYPES = {
  folder: {
    table: 'folders',
    columns: ['id', 'name', 'color', 'pinned', 'sortIndex', 'deletedAt'],
  },
  note: {
    table: 'notes',
    columns: ['id', 'folderId', 'title', 'bodyHtml', 'createdAt', 'updatedAt', 'deletedAt'],
  },
  entry: {
    table: 'entries',
    columns: ['id', 'date', 'text', 'mergedIds', 'createdAt', 'updatedAt', 'deletedAt'],
  },
  drawing: {
    table: 'drawings',
    columns: ['id', 'ownerType', 'ownerId', 'strokes', 'width', 'height', 'updatedAt'],
  },
  photo: {
    table: 'photos',
    columns: [
      'id',
      'ownerType',
      'ownerId',
      'width',
      'height',
      'byteCount',
      'remoteKey',
      'takenDate',
      'keywords',
      'order',
      'deletedAt',
    ],
  },
  reminder: {
    table: 'reminders',
    columns: [
      'id',
      'date',
      'time',
      'title',
      'snoozeMinutes',
      'state',
      'snoozedUntil',
      'osNotificationId',
    ],
  },
  childProfile: { table: 'childProfiles', columns: ['id', 'name', 'birthDate'] },
  settings: { table: 'settings', columns: ['id', 'preferences'] },
};

const JSON_COLUMNS = ['strokes', 'keywords', 'mergedIds', 'preferences'];

export function encodeColumn(column, value) {
  if (JSON_COLUMNS.includes(column)) return JSON.stringify(value ?? []);
  if (typeof value === 'boolean') return Number(value);
  // expo-sqlite passes text as C strings, so a NUL character would cut off the text after it.
  if (typeof value === 'string') return value.replaceAll('\0', '');
  return value ?? null;
}

/** Converts a table row, or a subset of its columns, to record fields. */
export function decodeRow(row) {
  if (!row) return null;
  const record = { ...row };
  for (const column of JSON_COLUMNS) {
    if (column in row) record[column] = JSON.parse(row[column]);
  }
  if ('pinned' in row) record.pinned = Boolean(row.pinned);
  return record;
}
