import {
  createFolder,
  listFolders,
  reorderFolders,
  updateFolder,
} from '../../../shared/database/folders';
import { useLocalMutation, useLocalQuery } from '../../../shared/hooks/useLocalQuery';

const folderKeys = { list: () => ['folders', 'list'] };

export function useFolders() {
  return useLocalQuery({
    queryKey: folderKeys.list(),
    recordTypes: ['folder', 'note'],
    queryFn: listFolders,
  });
}

/** Updates the folder `id` with the other fields, or creates a folder if there is no `id`. */
export function useSaveFolder(options) {
  return useLocalMutation(
    (database, { id, ...fields }) =>
      id ? updateFolder(database, id, fields) : createFolder(database, fields),
    options,
  );
}

export function useReorderFolders() {
  return useLocalMutation(reorderFolders);
}
