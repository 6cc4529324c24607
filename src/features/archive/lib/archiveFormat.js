export const FORMAT_NAME = 'koyomi-diary-archive';
export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';
export const RECORD_FILE_PATTERN = /^records\/\d+\.json$/;

export function getRecordFilePath(fileNumber) {
  return `records/${String(fileNumber).padStart(6, '0')}.json`;
}

export function getPhotoMemberPath(photoId) {
  return `photos/${photoId}.jpg`;
}

export function getDrawingMemberPath(drawingId) {
  return `drawings/${drawingId}.svg`;
}
