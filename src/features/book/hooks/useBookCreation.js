import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../shared/hooks/useServices';
import { getSettings } from '../../../shared/stores/settingsStore';
import { useHolidayLoader } from '../../almanac/queries/holidayQueries';
import { createBook } from '../lib/createBook';

/** `status` is idle, running (with `progress`), finished (with `book`) or failed. */
export function useBookCreation() {
  const services = useServices();
  const { t, i18n } = useTranslation();
  const loadHolidays = useHolidayLoader();
  const [state, setState] = useState({ status: 'idle' });
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function startCreation({ period, title }) {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const { weekStart, showRokuyo } = getSettings();
    const { language } = i18n;
    const onProgress = (progress) => setState({ status: 'running', progress });

    onProgress({ completedCount: 0, totalCount: 0 });
    const nextState = await createBook(
      services,
      { period, title, language, t, weekStart, showRokuyo, loadHolidays },
      { signal, onProgress },
    ).then(
      (book) => ({ status: 'finished', book }),
      () => ({ status: 'failed' }),
    );
    if (!signal.aborted) setState(nextState);
  }

  function resetCreation() {
    abortControllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { ...state, startCreation, resetCreation };
}
