import { buildDate } from '../../../../shared/lib/dates';

// Apple's name for a zone with a fixed offset, such as GMT+0900. Intl rejects it.
const FIXED_OFFSET_PATTERN = /^(?:GMT|UTC)([+-])(\d{1,2}):?(\d{2})?$/;
const DATE_FIELDS = { year: 'numeric', month: 'numeric', day: 'numeric' };

const formattersByTimeZone = new Map();

function createFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', { ...DATE_FIELDS, timeZone });
  } catch {
    return null;
  }
}

/** Returns the date that clocks in `timeZone` show at `timestamp`, or null for an unknown zone. */
export function getDateInTimeZone(timestamp, timeZone) {
  const [, sign, hours, minutes = 0] = timeZone.match(FIXED_OFFSET_PATTERN) ?? [];
  if (sign) {
    const offsetMinutes = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    return new Date(Date.parse(timestamp) + offsetMinutes * 60_000).toISOString().slice(0, 10);
  }
  if (!formattersByTimeZone.has(timeZone)) {
    formattersByTimeZone.set(timeZone, createFormatter(timeZone));
  }
  // Hermes implements formatToParts unreliably on iOS, so this reads the formatted M/D/YYYY.
  const formattedDate = formattersByTimeZone.get(timeZone)?.format(new Date(timestamp));
  if (!formattedDate) return null;
  const [monthNumber, day, year] = formattedDate.match(/\d+/g);
  return buildDate(year, monthNumber, day);
}
