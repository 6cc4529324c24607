import { useCallback, useEffect, useState } from 'react';

import { loadSettings } from '../shared/stores/settingsStore';

async function runStartup(services) {
  const [, result] = await Promise.allSettled([loadSettings(), services.openDatabase()]);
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
