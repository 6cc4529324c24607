import { z } from 'zod';

import { SETTINGS_RECORD_ID } from './settingsRecord';
import { UserFacingError } from '../lib/errors';
import { MAX_DRAWING_HEIGHT } from '../lib/limits';
import { parseNoteHtml } from '../lib/noteHtml';
import { folderColors } from '../styles/tokens';

/** The version of the record format in backups and archives. */
export const SCHEMA_VERSION = 1;

// A photo's id becomes its file name, so the pattern also keeps paths inside the photo directory.
const id = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
const date = z.iso.date();
const timestamp = z.iso.datetime({ precision: 3 });
const deletedAt = timestamp.nullable();
const ownerType = z.enum(['entry', 'note']);
const positiveNumber = z.number().positive();

const stroke = z.object({
  color: z.string().regex(/^#[0-9a-fA-F]{6}$/),
  width: positiveNumber,
  points: z.array(z.tuple([z.number(), z.number(), z.number()])).min(1),
});

// A column that is absent here, such as osNotificationId, stays on the device.
const DATA_SCHEMAS = {
  entry: z.object({
    date,
    text: z.string(),
    mergedIds: z.array(id).default([]),
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt,
  }),
  drawing: z.object({
    ownerType,
    ownerId: id,
    strokes: z.array(stroke),
    width: z.number().min(100),
    height: positiveNumber.max(MAX_DRAWING_HEIGHT),
    updatedAt: timestamp,
  }),
  photo: z.object({
    ownerType,
    ownerId: id,
    width: positiveNumber,
    height: positiveNumber,
    byteCount: positiveNumber,
    remoteKey: z.string().regex(/^[0-9a-f]{64}$/),
    takenDate: date,
    keywords: z.array(z.string()),
    order: z.int(),
    deletedAt,
  }),
  note: z.object({
    folderId: id.nullable(),
    title: z.string(),
    bodyHtml: z.string().transform((html) => parseNoteHtml(html).html),
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt,
  }),
  folder: z.object({
    name: z.string().min(1),
    color: z.enum(Object.keys(folderColors)),
    pinned: z.boolean(),
    sortIndex: z.int(),
    deletedAt,
  }),
  reminder: z.object({
    date,
    time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
    title: z.string(),
    snoozeMinutes: z.int().positive(),
    state: z.enum(['scheduled', 'fired', 'snoozed', 'cancelled']),
    snoozedUntil: timestamp.nullable(),
  }),
  childProfile: z.object({ name: z.string().min(1), birthDate: date }),
  settings: z.object({ preferences: z.record(z.string(), z.unknown()) }),
};

const itemSchema = z
  .object({
    id: z.string(),
    type: z.enum(Object.keys(DATA_SCHEMAS)),
    schemaVersion: z.literal(SCHEMA_VERSION),
  })
  .refine(
    (item) =>
      item.type === 'settings' ? item.id === SETTINGS_RECORD_ID : id.safeParse(item.id).success,
    { path: ['id'] },
  );

/** Returns the item `{id, type, schemaVersion, data}` that backups and archives store. */
export function serializeRecord(type, record) {
  const fields = Object.keys(DATA_SCHEMAS[type].shape);
  const data = Object.fromEntries(fields.map((field) => [field, record[field]]));
  return { id: record.id, type, schemaVersion: SCHEMA_VERSION, data };
}

function parseValue(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue.path.join('.') || 'data';
  throw new UserFacingError('invalid_record', `Invalid field=${field}: ${issue.message}`, {
    field,
  });
}

/** Validates an item from a backup or an archive and returns its record. */
export function deserializeRecord(item) {
  if (item?.schemaVersion > SCHEMA_VERSION) {
    throw new UserFacingError(
      'schema_too_new',
      `schemaVersion=${item.schemaVersion} is above the supported version ${SCHEMA_VERSION}`,
    );
  }
  const header = parseValue(itemSchema, item);
  return { id: header.id, ...parseValue(DATA_SCHEMAS[header.type], item.data) };
}
