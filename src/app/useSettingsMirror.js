import { useEffect } from 'react';

import { synchronizeSettings } from '../shared/database/settingsRecord';
import { useServices } from '../shared/hooks/useServices';
import { getSettings, updateSettings, useSettingsStore } from '../shared/stores/settingsStore';
import { showErrorToast } from '../shared/stores/toastStore';

export function useSettingsMirror() {
  const { database } = useServices();

  useEffect(() => {
    function mirrorSettings() {
      synchronizeSettings(database, { getSettings, updateSettings }).catch(showErrorToast);
    }
    mirrorSettings();
    const unsubscribeFromStore = useSettingsStore.subscribe(mirrorSettings);
    const unsubscribeFromDatabase = database.subscribe((changedTypes) => {
      if (changedTypes.has('settings')) mirrorSettings();
    });
    return () => {
      unsubscribeFromStore();
      unsubscribeFromDatabase();
    };
  }, [database]);
}
