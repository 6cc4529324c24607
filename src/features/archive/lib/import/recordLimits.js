import { assertStrokesWithinLimits } from '../../../../shared/database/drawings';
import { UserFacingError } from '../../../../shared/lib/errors';
import {
  countCharacters,
  MAX_FOLDER_NAME_LENGTH,
  MAX_KEYWORD_COUNT,
  MAX_KEYWORD_LENGTH,
  MAX_NOTE_HTML_LENGTH,
  MAX_NOTE_TITLE_LENGTH,
  MAX_TEXT_LENGTH,
} from '../../../../shared/lib/limits';
import { parseNoteHtml } from '../../../../shared/lib/noteHtml';

const isTextWithin = (text, limit) => countCharacters(text) <= limit;

const RECORD_CHECKS = {
  entry: ({ text }) => isTextWithin(text, MAX_TEXT_LENGTH),
  folder: ({ name }) => isTextWithin(name, MAX_FOLDER_NAME_LENGTH),
  note: ({ title, bodyHtml }) =>
    isTextWithin(title, MAX_NOTE_TITLE_LENGTH) &&
    bodyHtml.length <= MAX_NOTE_HTML_LENGTH &&
    isTextWithin(parseNoteHtml(bodyHtml).text, MAX_TEXT_LENGTH),
};

function areKeywordsWithinLimits({ keywords }) {
  return (
    keywords.length <= MAX_KEYWORD_COUNT &&
    keywords.every((keyword) => isTextWithin(keyword, MAX_KEYWORD_LENGTH))
  );
}

function areStrokesWithinLimits(strokes) {
  try {
    assertStrokesWithinLimits(strokes);
    return true;
  } catch (error) {
    if (error instanceof UserFacingError) return false;
    throw error;
  }
}

/** A record past the editors' limits could be neither edited nor backed up. */
export function isGroupWithinLimits({ type, record, photos, drawing }) {
  return (
    (RECORD_CHECKS[type]?.(record) ?? true) &&
    photos.every(areKeywordsWithinLimits) &&
    areStrokesWithinLimits(drawing?.strokes ?? [])
  );
}
