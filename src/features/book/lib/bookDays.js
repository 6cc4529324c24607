import { fromByteArray } from 'base64-js';

import { CONTENT_WIDTH } from './bookStyles';
import { buildDayHtml } from './dayHtml';
import { layOutPhotos } from './photoLayout';
import { getDrawingByOwnerId } from '../../../shared/database/drawings';
import { listOwnedPhotos } from '../../../shared/database/owners';
import { getPhotoPath, getThumbnailPath } from '../../../shared/lib/photoPaths';

const POINTS_PER_INCH = 72;
const JPEG_QUALITY = 0.75;
const CALENDAR_PHOTO_SIDE = 280;
const EXCERPT_LENGTH = 60;

/** Returns a data: URI, since the print WebView cannot load files, or null for an unreadable file. */
export async function encodeDataUri({ fileStorage, imageProcessor }, path, maxSide) {
  const image = await imageProcessor
    .encodeJpeg(fileStorage.getUri(path), { maxSide, quality: JPEG_QUALITY })
    .catch(() => null);
  return image && `data:image/jpeg;base64,${fromByteArray(image.bytes)}`;
}

// Photos are decoded one at a time, and each is kept only at the size at which it prints.
async function encodePhotoRows(services, photos, pixelsPerInch) {
  const contentPixels = (CONTENT_WIDTH / POINTS_PER_INCH) * pixelsPerInch;
  const photoRows = [];
  for (const frames of layOutPhotos(photos)) {
    const row = [];
    for (const frame of frames) {
      const maxSide = Math.ceil(Math.max(frame.width, frame.height) * contentPixels);
      const dataUri = await encodeDataUri(services, getPhotoPath(frame.id), maxSide);
      if (dataUri) row.push({ ...frame, dataUri });
    }
    if (row.length > 0) photoRows.push(row);
  }
  return photoRows;
}

/** Renders `entry`. `byteCount` is what the day adds to a document. */
export async function buildBookDay(services, { id, date, text }, options) {
  const photos = await listOwnedPhotos(services.database, id);
  const drawing = await getDrawingByOwnerId(services.database, id);
  const photoRows = await encodePhotoRows(services, photos, options.pixelsPerInch);
  const photoIds = photoRows.flat().map((photo) => photo.id);
  const thumbnailUri =
    photoIds.length > 0
      ? await encodeDataUri(services, getThumbnailPath(photoIds[0]), CALENDAR_PHOTO_SIDE)
      : null;
  const html = buildDayHtml({ date, text, photoRows, drawing }, options);
  return {
    date,
    html,
    photoIds,
    thumbnailUri,
    excerpt: [...text.trim()].slice(0, EXCERPT_LENGTH).join(''),
    skippedPhotoCount: photos.length - photoIds.length,
    byteCount: html.length + (thumbnailUri?.length ?? 0),
  };
}
