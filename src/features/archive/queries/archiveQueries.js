import { countLiveRecords } from '../../../shared/database/recordCounts';
import { measureLibrary } from '../../../shared/database/recordGroups';
import { RECORD_TYPES } from '../../../shared/database/recordTypes';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';

const archiveKeys = {
  librarySize: () => ['archive', 'librarySize'],
};

export function useLibrarySize() {
  return useLocalQuery({
    queryKey: archiveKeys.librarySize(),
    recordTypes: Object.keys(RECORD_TYPES),
    queryFn: async (database) => ({
      ...(await measureLibrary(database)),
      counts: await countLiveRecords(database),
    }),
  });
}
