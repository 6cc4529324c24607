import { useEffect } from 'react';

import { purgeExpiredItems } from '../../../shared/database/trash/purge';
import { useServices } from '../../../shared/hooks/useServices';
import { useToday } from '../../../shared/hooks/useToday';
import { showErrorToast } from '../../../shared/stores/toastStore';

/** Purges expired trash items at launch and whenever the date changes. */
export function useTrashPurge() {
  const { database, fileStorage } = useServices();
  const today = useToday();

  useEffect(() => {
    purgeExpiredItems(database, fileStorage).catch(showErrorToast);
  }, [database, fileStorage, today]);
}
