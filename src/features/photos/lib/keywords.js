import { setPhotoKeywords } from '../../../shared/database/photos';
import { getRecord } from '../../../shared/database/records';
import { UserFacingError } from '../../../shared/lib/errors';
import { normalizeSearchText } from '../../../shared/lib/searchText';

export function splitKeywords(text) {
  return text
    .split(/[,，、､\n]/)
    .map((keyword) => keyword.trim())
    .filter(Boolean);
}

/** Keywords that search cannot tell apart count as one. */
export function hasKeyword(keywords, keyword) {
  return keywords.map(normalizeSearchText).includes(normalizeSearchText(keyword));
}

/** Appends the `keywords` that the photo lacks. Throws if that leaves nothing to add. */
export function addKeywords(database, photoId, keywords) {
  return database.runTransaction(async (transaction) => {
    if (keywords.length === 0) throw new UserFacingError('keyword_empty', 'keywords is empty');
    const photo = await getRecord(transaction, 'photo', photoId);
    const nextKeywords = [...photo.keywords];
    for (const keyword of keywords) {
      if (!hasKeyword(nextKeywords, keyword)) nextKeywords.push(keyword);
    }
    if (nextKeywords.length === photo.keywords.length) {
      throw new UserFacingError('keyword_exists', `photoId=${photoId} has all of keywords`);
    }
    await setPhotoKeywords(transaction, photoId, nextKeywords);
  });
}

export function removeKeyword(database, photoId, keyword) {
  return database.runTransaction(async (transaction) => {
    const photo = await getRecord(transaction, 'photo', photoId);
    const nextKeywords = photo.keywords.filter((storedKeyword) => storedKeyword !== keyword);
    await setPhotoKeywords(transaction, photoId, nextKeywords);
  });
}
