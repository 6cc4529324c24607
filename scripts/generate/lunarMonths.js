// Computes the months of the Japanese lunisolar calendar by the Tenpō rules, in Japan Standard Time.
const { SearchMoonPhase, SearchSunLongitude } = require('astronomy-engine');

const FIRST_YEAR = 1899;
const LAST_YEAR = 2100;
const JST_OFFSET_MILLISECONDS = 9 * 60 * 60 * 1000;
const WINTER_SOLSTICE_LONGITUDE = 270;
const WINTER_SOLSTICE_MONTH_NUMBER = 11;
const SEARCH_LIMIT_DAYS = 40;

// The start of the only leap month of these years. In 1947 the printed almanac differs from the
// rules. In 2033 the rules have no solution, and this is the one that 暦文協 recommends.
const LEAP_MONTH_OVERRIDES = { 1947: '1947-04-21', 2033: '2033-12-22' };

function formatJstDate(time) {
  return new Date(time.date.getTime() + JST_OFFSET_MILLISECONDS).toISOString().slice(0, 10);
}

function getYear(date) {
  return Number(date.slice(0, 4));
}

/** Returns the dates of the principal solar terms (中気), starting with a winter solstice. */
function listPrincipalTermDates() {
  const dates = [];
  let time = new Date(Date.UTC(FIRST_YEAR - 1, 11, 1));
  for (let index = 0; index <= (LAST_YEAR - FIRST_YEAR + 2) * 12; index += 1) {
    const longitude = (WINTER_SOLSTICE_LONGITUDE + index * 30) % 360;
    time = SearchSunLongitude(longitude, time, SEARCH_LIMIT_DAYS);
    dates.push(formatJstDate(time));
  }
  return dates;
}

/** Returns the new moon dates that start the months from `firstDate` to `lastDate`. */
function listMonthStarts(firstDate, lastDate) {
  const dates = [];
  let time = SearchMoonPhase(0, new Date(firstDate), -SEARCH_LIMIT_DAYS);
  while (formatJstDate(time) <= lastDate) {
    dates.push(formatJstDate(time));
    time = SearchMoonPhase(0, time.AddDays(1), SEARCH_LIMIT_DAYS);
  }
  return dates;
}

/**
 * The solstices and equinoxes fall in months 11, 2, 5 and 8. Where two of them are four months
 * apart, the month between them that has no principal term is a leap month.
 */
function listLeapMonthStarts(monthStarts, termDates) {
  const termMonthIndexes = termDates.map((date) =>
    monthStarts.findLastIndex((start) => start <= date),
  );
  const leapMonthStarts = [];
  for (let termIndex = 0; termIndex + 3 < termDates.length; termIndex += 3) {
    const firstIndex = termMonthIndexes[termIndex];
    if (termMonthIndexes[termIndex + 3] - firstIndex !== 4) continue;
    const offset = [1, 2, 3].find((value) => !termMonthIndexes.includes(firstIndex + value));
    leapMonthStarts.push(monthStarts[firstIndex + offset]);
  }
  return [
    ...leapMonthStarts.filter((start) => !(getYear(start) in LEAP_MONTH_OVERRIDES)),
    ...Object.values(LEAP_MONTH_OVERRIDES),
  ];
}

/** Returns `[startDate, monthNumber]` pairs. A leap month has the number of the month before it. */
function listLunarMonths() {
  const termDates = listPrincipalTermDates();
  const monthStarts = listMonthStarts(termDates[0], termDates.at(-1));
  const leapMonthStarts = listLeapMonthStarts(monthStarts, termDates);
  let monthNumber = WINTER_SOLSTICE_MONTH_NUMBER - 1;
  return monthStarts.map((start) => {
    if (!leapMonthStarts.includes(start)) monthNumber = (monthNumber % 12) + 1;
    return [start, monthNumber];
  });
}

function generateContent() {
  const lunarMonths = listLunarMonths();
  const lines = [];
  for (let year = FIRST_YEAR; year <= LAST_YEAR; year += 1) {
    const months = lunarMonths.filter(([start]) => getYear(start) === year);
    lines.push(`  "${year}": ${JSON.stringify(months)}`);
  }
  return `{\n${lines.join(',\n')}\n}\n`;
}

module.exports = { outputPath: 'src/features/almanac/data/lunarMonths.json', generateContent };
