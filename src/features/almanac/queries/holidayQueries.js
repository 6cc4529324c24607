import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../shared/hooks/useServices';
import { MILLISECONDS_PER_DAY } from '../../../shared/lib/dates';
import { useSetting } from '../../../shared/stores/settingsStore';
import { loadHolidays } from '../lib/holidays';

const RETRY_INTERVAL_MILLISECONDS = 60_000;
const PENDING_HOLIDAYS = { holidayNames: {}, isUnavailable: false };

export const holidayKeys = {
  year: ({ country, year, language }) => ['holidays', country, year, language],
};

export function indexHolidays(items) {
  return {
    holidayNames: Object.fromEntries((items ?? []).map(({ date, name }) => [date, name])),
    isUnavailable: items === null,
  };
}

function buildHolidayQueryOptions(httpClient, request) {
  return {
    queryKey: holidayKeys.year(request),
    queryFn: async ({ client, queryKey }) => {
      const showStaleItems = (items) => client.setQueryData(queryKey, indexHolidays(items));
      return indexHolidays(await loadHolidays(httpClient, request, showStaleItems));
    },
    // The default network mode would also pause the cache read while the phone is offline.
    networkMode: 'always',
    staleTime: ({ state }) =>
      state.data?.isUnavailable ? RETRY_INTERVAL_MILLISECONDS : MILLISECONDS_PER_DAY,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  };
}

function useHolidayOptionsBuilder() {
  const { httpClient } = useServices();
  const country = useSetting('holidayCountry');
  const { language } = useTranslation().i18n;
  return useCallback(
    (year) => buildHolidayQueryOptions(httpClient, { country, year, language }),
    [httpClient, country, language],
  );
}

/** Returns `{holidayNames, isUnavailable}`. `holidayNames` maps a date to its holiday's name. */
export function useHolidays(year) {
  const buildOptions = useHolidayOptionsBuilder();
  return useQuery(buildOptions(year)).data ?? PENDING_HOLIDAYS;
}

/** Returns `async (year)`, which resolves to the same value as useHolidays. */
export function useHolidayLoader() {
  const queryClient = useQueryClient();
  const buildOptions = useHolidayOptionsBuilder();
  return useCallback(
    (year) => queryClient.fetchQuery({ ...buildOptions(year), staleTime: 0 }),
    [queryClient, buildOptions],
  );
}
