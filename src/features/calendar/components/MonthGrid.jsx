import { memo } from 'react';

import { DayGrid } from './DayGrid';
import { useSetting } from '../../../shared/stores/settingsStore';
import { useDayContext } from '../hooks/useDayContext';
import { buildCalendarDay } from '../lib/calendarDays';
import { listWeeks } from '../lib/monthLayout';

export const MonthGrid = memo(function MonthGrid({ month, width, height, onSelectDate }) {
  const calendarStyle = useSetting('calendarStyle');
  const weekStart = useSetting('weekStart');
  const dayContext = useDayContext(month);
  const weeks = listWeeks(month, weekStart).map((dates) =>
    dates.map((date) => date && buildCalendarDay(date, dayContext)),
  );
  return (
    <DayGrid
      weeks={weeks}
      calendarStyle={calendarStyle}
      width={width}
      height={height}
      onSelectDate={onSelectDate}
    />
  );
});
