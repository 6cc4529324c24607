import { emptyTrash, purgeItems } from '../../../shared/database/trash/purge';
import { restoreRecord } from '../../../shared/database/trash/restoreRecord';
import { getTrashedContent, listTrashPage } from '../../../shared/database/trash/trashContent';
import {
  useLocalInfiniteQuery,
  useLocalMutation,
  useLocalQuery,
} from '../../../shared/hooks/useLocalQuery';
import { useServices } from '../../../shared/hooks/useServices';

const PAGE_SIZE = 30;
const TRASHABLE_TYPES = ['entry', 'note', 'folder', 'photo'];

const trashKeys = {
  list: () => ['trash', 'list'],
  content: (type, id) => ['trash', 'content', type, id],
};

export function useTrashRows() {
  return useLocalInfiniteQuery({
    queryKey: trashKeys.list(),
    recordTypes: TRASHABLE_TYPES,
    queryFn: (database, { pageParam }) =>
      listTrashPage(database, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    select: (data) => data.pages.flat(),
    gcTime: 0,
  });
}

export function useTrashedContent(type, id) {
  return useLocalQuery({
    queryKey: trashKeys.content(type, id),
    // The preview closes after a restore or a purge, and keeps its content while it slides away.
    recordTypes: [],
    queryFn: (database) => getTrashedContent(database, type, id),
    gcTime: 0,
  });
}

export function useRestoreItem() {
  return useLocalMutation((database, { type, id }) => restoreRecord(database, type, id));
}

export function usePurgeItem() {
  const { fileStorage } = useServices();
  return useLocalMutation((database, item) => purgeItems(database, fileStorage, [item]));
}

export function useEmptyTrash() {
  const { fileStorage } = useServices();
  return useLocalMutation((database) => emptyTrash(database, fileStorage));
}
