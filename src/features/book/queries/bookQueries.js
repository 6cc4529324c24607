import { keepPreviousData } from '@tanstack/react-query';

import { listEntryYears, summarizeEntryRange } from '../../../shared/database/entryRanges';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';

const bookKeys = {
  years: () => ['book', 'years'],
  summary: ({ startDate, endDate }) => ['book', 'summary', startDate, endDate],
};

export function useBookSummary(period) {
  return useLocalQuery({
    queryKey: bookKeys.summary(period),
    recordTypes: ['entry', 'photo'],
    queryFn: (database) => summarizeEntryRange(database, period),
    placeholderData: keepPreviousData,
  });
}

export function useEntryYears() {
  return useLocalQuery({
    queryKey: bookKeys.years(),
    recordTypes: ['entry'],
    queryFn: listEntryYears,
  });
}
