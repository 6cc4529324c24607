import { strToU8 } from 'fflate';
import { z } from 'zod';

import { convertToPlainText, listAttachmentReferences } from './dayOneText';
import { attachMember } from './photoMembers';
import { getDateInTimeZone } from './timeZoneDate';
import { getLocalDate } from '../../../../shared/lib/dates';

const UNSUPPORTED_ATTACHMENTS = [
  { field: 'videos', kind: 'video', skipReason: 'video' },
  { field: 'audios', kind: 'audio', skipReason: 'audio' },
  { field: 'pdfAttachments', kind: 'pdfAttachment', skipReason: 'pdf' },
];

// Converters from other diaries also write this format, some with a space or a +0900 offset.
const timestamp = z
  .string()
  .transform((value) => value.replace(' ', 'T').replace(/ ?([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((value) => new Date(value).toISOString());
const attachments = z
  .array(
    z.object({
      identifier: z.string().nullish(),
      md5: z.string().nullish(),
      orderInEntry: z.coerce.number().catch(0),
    }),
  )
  .nullish();

const entrySchema = z.object({
  uuid: z.string().nullish(),
  creationDate: timestamp,
  modifiedDate: timestamp.nullish().catch(null),
  timeZone: z.string().nullish(),
  text: z.string().nullish(),
  richText: z.unknown().optional(),
  tags: z.array(z.coerce.string()).nullish(),
  photos: attachments,
  videos: attachments,
  audios: attachments,
  pdfAttachments: attachments,
});

/** Returns the same version 8 UUID for the same `name`, so a second import finds its records. */
async function deriveId(computeSha256, name) {
  const hash = await computeSha256(strToU8(`dayone:${name}`));
  return hash.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** Returns the attachments in `field`, then those of `kind` that only the text refers to. */
function listAttachments(entry, field, kind) {
  const listedAttachments = [...(entry[field] ?? [])].sort(
    (first, second) => first.orderInEntry - second.orderInEntry,
  );
  const unlistedAttachments = listAttachmentReferences(entry.text ?? '').filter(
    (reference) =>
      reference.kind === kind &&
      !listedAttachments.some(({ identifier }) => identifier === reference.identifier),
  );
  return [...listedAttachments, ...unlistedAttachments];
}

/** `richText` is a JSON string that repeats `text`, in runs that need no unescaping. */
function readRichText(richText) {
  try {
    const runs = JSON.parse(richText).contents.map((run) => run.text ?? '');
    return runs.join('').trim();
  } catch {
    return '';
  }
}

function buildText({ text, richText, tags }) {
  const body = text ? convertToPlainText(text) : readRichText(richText);
  const tagLine = (tags ?? []).map((tag) => `#${tag}`).join(' ');
  return [body, tagLine].filter(Boolean).join('\n\n');
}

async function buildPhotos(entry, record, { computeSha256, findPhotoMember }) {
  const photos = [];
  for (const [order, { identifier, md5 }] of listAttachments(entry, 'photos', '').entries()) {
    const photo = {
      id: await deriveId(computeSha256, `${record.id}/${identifier ?? order}`),
      ownerType: 'entry',
      ownerId: record.id,
      takenDate: record.date,
      keywords: [],
      order,
      deletedAt: null,
    };
    photos.push(attachMember(photo, md5 && findPhotoMember(md5)));
  }
  return photos;
}

/**
 * Converts an element of a journal's `entries` to a RecordGroup with `skipReasons`. An invalid one
 * has no `record`, and a `location` that names it and its invalid field.
 */
export async function convertDayOneEntry(json, location, context) {
  const { data: entry, error } = entrySchema.safeParse(json);
  if (error) {
    const fieldLocation = [location, ...error.issues[0].path].join('.');
    return { type: 'entry', photos: [], location: fieldLocation, skipReasons: ['entryUnreadable'] };
  }
  const zonedDate = entry.timeZone && getDateInTimeZone(entry.creationDate, entry.timeZone);
  const record = {
    id: await deriveId(context.computeSha256, entry.uuid || `${entry.creationDate}/${entry.text}`),
    date: zonedDate || getLocalDate(entry.creationDate),
    text: buildText(entry),
    mergedIds: [],
    createdAt: entry.creationDate,
    updatedAt: entry.modifiedDate ?? entry.creationDate,
    deletedAt: null,
  };
  const skipReasons = UNSUPPORTED_ATTACHMENTS.flatMap(({ field, kind, skipReason }) =>
    listAttachments(entry, field, kind).map(() => skipReason),
  );
  if (!zonedDate) skipReasons.push('timeZoneUnknown');
  const photos = await buildPhotos(entry, record, context);
  // A date can have several entries with equal text, such as one for each feeding.
  return { type: 'entry', record, photos, skipReasons, canRepeatText: true };
}
