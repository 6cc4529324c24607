import { getDrawing } from '../../../shared/database/drawings';
import {
  getMonthSummary,
  getOnThisDaySummary,
  listEntriesOnMonthDay,
} from '../../../shared/database/entrySummaries';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';

const ENTRY_RECORD_TYPES = ['entry', 'photo', 'drawing'];

export const calendarKeys = {
  month: (month) => ['calendar', 'month', month],
  onThisDay: (date) => ['calendar', 'onThisDay', date],
  monthDay: (monthDay) => ['calendar', 'monthDay', monthDay],
  drawing: (date) => ['calendar', 'drawing', date],
};

export function useMonthSummary(month) {
  return useLocalQuery({
    queryKey: calendarKeys.month(month),
    queryFn: (database) => getMonthSummary(database, month),
    recordTypes: [...ENTRY_RECORD_TYPES, 'reminder'],
  });
}

export function useOnThisDaySummary(date) {
  return useLocalQuery({
    queryKey: calendarKeys.onThisDay(date),
    queryFn: (database) => getOnThisDaySummary(database, date),
    recordTypes: ENTRY_RECORD_TYPES,
  });
}

export function useEntriesOnMonthDay(monthDay) {
  return useLocalQuery({
    queryKey: calendarKeys.monthDay(monthDay),
    queryFn: (database) => listEntriesOnMonthDay(database, monthDay),
    recordTypes: ENTRY_RECORD_TYPES,
  });
}

export function useEntryDrawing(date) {
  return useLocalQuery({
    queryKey: calendarKeys.drawing(date),
    queryFn: (database) => getDrawing(database, { type: 'entry', date }),
    recordTypes: ['drawing'],
    gcTime: 0,
  });
}
