import { useCallback, useEffect, useState } from 'react';

import { loadSettings } from '../shared/stores/settingsStore';

async function runStartup(services) {
  const [result] = await Promise.allSettled([
    services.openDatabase(),
    loadSettings(),
    // An export or an import that was killed can leave gigabytes here.
    services.fileStorage.deleteDirectory('temporary'),
  ]);
  return { database: result.value, error: result.reason };
}

/** Loads the settings and opens the database. A failure never resets either. */
export function useStartup(services) {
  const [result, setResult] = useState({});
  const retryStartup = useCallback(() => {
    runStartup(services).then(setResult);
  }, [services]);

  useEffect(retryStartup, [retryStartup]);

  return { ...result, retryStartup };
}
