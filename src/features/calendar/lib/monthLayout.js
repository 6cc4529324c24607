import {
  addMonths,
  buildDate,
  buildMonth,
  countDaysInMonth,
  getWeekday,
  MAX_YEAR,
  MIN_YEAR,
  parseDate,
} from '../../../shared/lib/dates';

export const DAYS_PER_WEEK = 7;
export const LAST_MONTH_INDEX = (MAX_YEAR - MIN_YEAR + 1) * 12 - 1;

/** Returns the number of months from January of MIN_YEAR to `month`. */
export function getMonthIndex(month) {
  const { year, monthNumber } = parseDate(month);
  return (year - MIN_YEAR) * 12 + monthNumber - 1;
}

export function getMonthAtIndex(monthIndex) {
  return addMonths(buildMonth(MIN_YEAR, 1), monthIndex);
}

/** Returns the rows of `month`, each with seven dates. A cell outside the month is null. */
export function listWeeks(month, weekStart) {
  const { year, monthNumber } = parseDate(month);
  const dayCount = countDaysInMonth(month);
  const leadingCellCount = (getWeekday(month) - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, rowIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, columnIndex) => {
      const day = rowIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount + 1;
      return day >= 1 && day <= dayCount ? buildDate(year, monthNumber, day) : null;
    }),
  );
}

/** Returns the side margin of the grid. A 320-point screen keeps 44-point columns. */
export function getGridMargin(pageWidth) {
  return pageWidth < 360 ? 4 : 12;
}

/** Returns the date and the frame of the cell at `point` in a page of `size`, or null. */
export function findCellAtPoint(weeks, size, point) {
  const margin = getGridMargin(size.width);
  const width = (size.width - 2 * margin) / DAYS_PER_WEEK;
  const height = size.height / weeks.length;
  const columnIndex = Math.floor((point.x - margin) / width);
  const rowIndex = Math.floor(point.y / height);
  const date = weeks[rowIndex]?.[columnIndex];
  if (!date) return null;
  return {
    date,
    frame: { left: margin + columnIndex * width, top: rowIndex * height, width, height },
  };
}
