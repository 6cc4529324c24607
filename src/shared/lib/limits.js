import { UserFacingError } from './errors';

// The text and drawing limits keep every record below the server's 4 MiB record limit.
export const MAX_TEXT_LENGTH = 100_000;
export const MAX_NOTE_HTML_LENGTH = 2_000_000;
export const MAX_DRAWING_POINT_COUNT = 100_000;
export const MAX_DRAWING_STROKE_COUNT = 30_000;
export const MAX_DRAWING_HEIGHT = 100_000;
export const MAX_NOTE_TITLE_LENGTH = 200;
export const MAX_FOLDER_NAME_LENGTH = 50;
export const MAX_ENTRY_PHOTO_COUNT = 30;
export const MAX_KEYWORD_LENGTH = 50;
export const MAX_KEYWORD_COUNT = 50;

/** Counts code points, so that a character outside the BMP counts once. */
export function countCharacters(text) {
  return text.length - (text.match(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g)?.length ?? 0);
}

export function assertWithinLimit(errorCode, count, limit) {
  if (count > limit) {
    throw new UserFacingError(errorCode, `${errorCode}: count=${count} exceeds limit=${limit}`, {
      limit,
    });
  }
}
