import { useIsFocused } from '@react-navigation/native';

import { countTrashItems } from '../../../shared/database/trash/trashItems';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';

const settingsKeys = { trashItemCount: () => ['settings', 'trashItemCount'] };

export function useTrashItemCount() {
  return useLocalQuery({
    queryKey: settingsKeys.trashItemCount(),
    recordTypes: ['entry', 'note', 'folder', 'photo'],
    queryFn: countTrashItems,
    // The tab stays mounted, and would otherwise count again after every autosave.
    enabled: useIsFocused(),
  });
}
