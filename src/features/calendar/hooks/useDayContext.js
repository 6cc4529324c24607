import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../../shared/hooks/useToday';
import { parseDate } from '../../../shared/lib/dates';
import { useSetting } from '../../../shared/stores/settingsStore';
import { useHolidays } from '../../almanac/queries/holidayQueries';
import { listMilestones } from '../../childProfiles/lib/milestones';
import { useChildProfiles } from '../../childProfiles/queries/childProfileQueries';
import { translateCellTexts } from '../lib/calendarDays';
import { useMonthSummary } from '../queries/calendarQueries';

const EMPTY_SUMMARY = { entriesByDate: {}, reminderDates: [] };

/** Returns the `context` that buildCalendarDay needs for the dates of `month`. */
export function useDayContext(month) {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const showRokuyo = useSetting('showRokuyo');
  const { holidayNames } = useHolidays(parseDate(month).year);
  const { data: summary = EMPTY_SUMMARY } = useMonthSummary(month);
  const { data: childProfiles } = useChildProfiles();
  const texts = useMemo(() => translateCellTexts(t, i18n.language), [t, i18n.language]);

  return useMemo(() => {
    const milestones = listMilestones(childProfiles ?? [], month, t);
    return { texts, today, showRokuyo, holidayNames, milestones, ...summary };
  }, [texts, today, showRokuyo, holidayNames, summary, childProfiles, month, t]);
}
