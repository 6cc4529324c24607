import { keepPreviousData } from '@tanstack/react-query';

import {
  getAlbumPage,
  listRecentKeywords,
  listSequencePhotoIds,
} from '../../../shared/database/album';
import { listPhotos } from '../../../shared/database/photos';
import { getRecord } from '../../../shared/database/records';
import {
  useLocalInfiniteQuery,
  useLocalMutation,
  useLocalQuery,
} from '../../../shared/hooks/useLocalQuery';
import { buildAlbumRows } from '../lib/albumRows';
import { addKeywords, removeKeyword } from '../lib/keywords';

// The first page fills about two screens, so opening the album does not depend on its size.
const FIRST_PAGE_SIZE = 36;
const PAGE_SIZE = 300;
const RECENT_KEYWORD_PHOTO_COUNT = 300;

const photoKeys = {
  album: ['photos', 'album'],
  recentKeywords: ['photos', 'recentKeywords'],
  entry: (date) => ['photos', 'entry', date],
  sequence: (sequence) => ['photos', 'sequence', sequence],
  detail: (photoId) => ['photos', 'detail', photoId],
};

// With gcTime 0, a reopened screen never starts from photos that have since been deleted.
const PHOTO_QUERY_OPTIONS = { recordTypes: ['photo'], gcTime: 0 };

function selectAlbumRows({ pages }) {
  return buildAlbumRows(pages);
}

export function useAlbumRows() {
  return useLocalInfiniteQuery({
    ...PHOTO_QUERY_OPTIONS,
    queryKey: photoKeys.album,
    queryFn: (database, { pageParam: cursor }) =>
      getAlbumPage(database, { cursor, limit: cursor ? PAGE_SIZE : FIRST_PAGE_SIZE }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectAlbumRows,
  });
}

export function useEntryPhotos(date) {
  return useLocalQuery({
    ...PHOTO_QUERY_OPTIONS,
    queryKey: photoKeys.entry(date),
    queryFn: (database) => listPhotos(database, { type: 'entry', date }),
  });
}

export function useSequencePhotoIds(sequence) {
  return useLocalQuery({
    ...PHOTO_QUERY_OPTIONS,
    queryKey: photoKeys.sequence(sequence),
    queryFn: (database) => listSequencePhotoIds(database, sequence),
  });
}

/** While `photoId` loads, the data is the previous photo. */
export function usePhoto(photoId) {
  return useLocalQuery({
    ...PHOTO_QUERY_OPTIONS,
    queryKey: photoKeys.detail(photoId),
    queryFn: (database) => getRecord(database, 'photo', photoId),
    placeholderData: keepPreviousData,
  });
}

export function useRecentKeywords() {
  return useLocalQuery({
    ...PHOTO_QUERY_OPTIONS,
    queryKey: photoKeys.recentKeywords,
    queryFn: (database) => listRecentKeywords(database, RECENT_KEYWORD_PHOTO_COUNT),
  });
}

export function useAddKeywords(options) {
  return useLocalMutation(
    (database, { photoId, keywords }) => addKeywords(database, photoId, keywords),
    options,
  );
}

export function useRemoveKeyword(options) {
  return useLocalMutation(
    (database, { photoId, keyword }) => removeKeyword(database, photoId, keyword),
    options,
  );
}
