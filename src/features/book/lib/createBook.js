import { buildBookDay, encodeDataUri } from './bookDays';
import { buildBookHtml } from './bookHtml';
import { buildFileName, buildRangePeriod } from './bookPeriod';
import { PAGE } from './bookStyles';
import { listChildProfiles } from '../../../shared/database/childProfiles';
import { getEntry } from '../../../shared/database/entries';
import { listEntryDates, summarizeEntryRange } from '../../../shared/database/entryRanges';
import { getMonth, parseDate } from '../../../shared/lib/dates';
import { getPhotoPath } from '../../../shared/lib/photoPaths';

const OUTPUT_DIRECTORY = 'temporary/books';
const COVER_PHOTO_SIDE = 1400;
const MAX_HIGH_RESOLUTION_PHOTO_COUNT = 50;

// Android's WebView loads a document as a base64 URL of at most 20 MiB, which is 15 MiB of HTML.
// The remainder is for the cover and the calendars. The limit also bounds memory on both platforms.
const MAX_VOLUME_BYTE_COUNT = 12 * 2 ** 20;

function exceedsVolumeLimit(days) {
  return days.reduce((sum, day) => sum + day.byteCount, 0) > MAX_VOLUME_BYTE_COUNT;
}

/** Returns the index of the day that starts the next volume: a month's first, where possible. */
function findVolumeBoundary(days) {
  const lastMonth = getMonth(days.at(-1).date);
  const monthStartIndex = days.findIndex((day) => getMonth(day.date) === lastMonth);
  return monthStartIndex > 0 ? monthStartIndex : days.length - 1;
}

async function loadHolidayNames(dates, loadHolidays) {
  const years = [...new Set(dates.map((date) => parseDate(date).year))];
  const results = await Promise.all(years.map((year) => loadHolidays(year)));
  return {
    holidayNames: Object.assign({}, ...results.map((result) => result.holidayNames)),
    areHolidaysMissing: results.some((result) => result.isUnavailable),
  };
}

async function printVolume(services, days, volumeNumber, options) {
  const period = volumeNumber ? buildRangePeriod(days[0].date, days.at(-1).date) : options.period;
  const [coverPhotoId] = days.flatMap((day) => day.photoIds);
  const coverUri =
    coverPhotoId && (await encodeDataUri(services, getPhotoPath(coverPhotoId), COVER_PHOTO_SIDE));
  const uri = await services.printer.createPdf({
    html: buildBookHtml({ period, volumeNumber, coverUri, days }, options),
    page: PAGE,
    outputPath: `${OUTPUT_DIRECTORY}/${buildFileName(period)}`,
  });
  return { uri, period, volumeNumber };
}

/**
 * Prints the entries of `request.period`, in several numbered volumes if one cannot hold them.
 * `request` also has `title`, `language`, `t`, `weekStart`, `showRokuyo` and `loadHolidays`.
 * Resolves to `{volumes, skippedPhotoCount, areHolidaysMissing}`, or to null if `signal` aborts.
 */
export async function createBook(services, request, { signal, onProgress } = {}) {
  const { database, fileStorage } = services;
  await fileStorage.deleteDirectory(OUTPUT_DIRECTORY);
  const dates = await listEntryDates(database, request.period);
  const { photoCount } = await summarizeEntryRange(database, request.period);
  const { holidayNames, areHolidaysMissing } = await loadHolidayNames(dates, request.loadHolidays);
  const options = {
    ...request,
    holidayNames,
    childProfiles: await listChildProfiles(database),
    pixelsPerInch: photoCount <= MAX_HIGH_RESOLUTION_PHOTO_COUNT ? 300 : 180,
  };

  const volumes = [];
  const pendingDays = [];
  let skippedPhotoCount = 0;
  for (const [index, date] of dates.entries()) {
    const entry = await getEntry(database, date);
    // The entry may have been deleted since the dates were listed.
    if (!entry) continue;
    const day = await buildBookDay(services, entry, options);
    if (signal?.aborted) return null;
    pendingDays.push(day);
    skippedPhotoCount += day.skippedPhotoCount;
    onProgress?.({ completedCount: index + 1, totalCount: dates.length });
    while (pendingDays.length > 1 && exceedsVolumeLimit(pendingDays)) {
      const days = pendingDays.splice(0, findVolumeBoundary(pendingDays));
      volumes.push(await printVolume(services, days, volumes.length + 1, options));
    }
  }
  const volumeNumber = volumes.length > 0 ? volumes.length + 1 : null;
  volumes.push(await printVolume(services, pendingDays, volumeNumber, options));
  return signal?.aborted ? null : { volumes, skippedPhotoCount, areHolidaysMissing };
}
