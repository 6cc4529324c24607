import { useIsFocused } from '@react-navigation/native';

import { getDrawingByOwnerId } from '../../../shared/database/drawings';
import {
  countNotes,
  getNoteLocation,
  listNoteSummaries,
  NOTE_PAGE_SIZE,
} from '../../../shared/database/noteList';
import { getNote, moveNote } from '../../../shared/database/notes';
import {
  useLocalInfiniteQuery,
  useLocalMutation,
  useLocalQuery,
} from '../../../shared/hooks/useLocalQuery';

const noteKeys = {
  list: (folderId) => ['notes', 'list', folderId],
  count: (folderId) => ['notes', 'count', folderId],
  content: (noteId) => ['notes', 'content', noteId],
  location: (noteId) => ['notes', 'location', noteId],
};

function flattenPages({ pages }) {
  return pages.flat();
}

export function useNoteSummaries(folderId) {
  const isFocused = useIsFocused();
  return useLocalInfiniteQuery({
    queryKey: noteKeys.list(folderId),
    recordTypes: ['note'],
    queryFn: (database, { pageParam }) => listNoteSummaries(database, folderId, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => (page.length === NOTE_PAGE_SIZE ? page.at(-1) : undefined),
    select: flattenPages,
    // A refetch reads every loaded page, so a long list under the editor skips each autosave.
    enabled: ({ state }) => isFocused || state.data?.pages.length === 1,
    gcTime: 0,
  });
}

export function useNoteCount(folderId) {
  return useLocalQuery({
    queryKey: noteKeys.count(folderId),
    recordTypes: ['note'],
    queryFn: (database) => countNotes(database, folderId),
  });
}

/** Reads what the editor starts from, once. `note` is null for a new note. */
export function useInitialNoteContent(noteId) {
  return useLocalQuery({
    queryKey: noteKeys.content(noteId),
    recordTypes: [],
    queryFn: async (database) => ({
      note: await getNote(database, noteId),
      drawing: await getDrawingByOwnerId(database, noteId),
    }),
    gcTime: 0,
  });
}

export function useNoteLocation(noteId) {
  return useLocalQuery({
    queryKey: noteKeys.location(noteId),
    recordTypes: ['note'],
    queryFn: (database) => getNoteLocation(database, noteId),
    gcTime: 0,
  });
}

export function useMoveNote(noteId, options) {
  return useLocalMutation((database, folderId) => moveNote(database, noteId, folderId), options);
}
