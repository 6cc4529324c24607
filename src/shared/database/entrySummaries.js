const EXCERPT_LENGTH = 120;
const ON_THIS_DAY_TEXT_LENGTH = 600;

// The characters are tab, line feed, carriage return, space and ideographic space.
const TRIMMED_TEXT = 'ltrim(text, char(9, 10, 13, 32, 12288))';
const LIVE_PHOTOS = 'photos WHERE ownerId = entries.id AND photos.deletedAt IS NULL';
const HAS_DRAWING = 'EXISTS (SELECT 1 FROM drawings WHERE ownerId = entries.id) AS hasDrawing';

/** Returns `{date, firstLine, photoId, hasDrawing}` for the live entries that match `condition`. */
async function findEntrySummaries(database, condition, parameters) {
  const rows = await database.getAll(
    `SELECT date, substr(${TRIMMED_TEXT}, 1, ${EXCERPT_LENGTH}) AS excerpt, ${HAS_DRAWING},
      (SELECT id FROM ${LIVE_PHOTOS} ORDER BY "order" LIMIT 1) AS photoId
    FROM entries WHERE deletedAt IS NULL AND ${condition}`,
    parameters,
  );
  return rows.map(({ date, excerpt, photoId, hasDrawing }) => ({
    date,
    firstLine: excerpt.split('\n')[0].trim(),
    photoId,
    hasDrawing: Boolean(hasDrawing),
  }));
}

/** Returns the entry summaries of `month` by date, and its dates that have a reminder. */
export async function getMonthSummary(database, month) {
  const dateRange = [`${month}-01`, `${month}-31`];
  const [entries, reminders] = await Promise.all([
    findEntrySummaries(database, 'date BETWEEN ? AND ?', dateRange),
    database.getAll(
      `SELECT DISTINCT date FROM reminders WHERE date BETWEEN ? AND ? AND state != 'cancelled'`,
      dateRange,
    ),
  ]);
  return {
    entriesByDate: Object.fromEntries(entries.map((entry) => [entry.date, entry])),
    reminderDates: reminders.map(({ date }) => date),
  };
}

/**
 * Returns the summary of the latest entry on the same month and day of an earlier year. Without
 * one, returns the summary of the entry of `date`, or null.
 */
export async function getOnThisDaySummary(database, date) {
  const entries = await findEntrySummaries(
    database,
    'substr(date, 6) = substr(?, 6) AND date <= ? ORDER BY date DESC LIMIT 2',
    [date, date],
  );
  return entries.find((entry) => entry.date < date) ?? entries[0] ?? null;
}

/** Returns every year's live entry on `monthDay` ('MM-DD'), newest first, with truncated text. */
export async function listEntriesOnMonthDay(database, monthDay) {
  const rows = await database.getAll(
    `SELECT date, substr(${TRIMMED_TEXT}, 1, ${ON_THIS_DAY_TEXT_LENGTH}) AS text, ${HAS_DRAWING},
      (SELECT json_group_array(id ORDER BY "order") FROM ${LIVE_PHOTOS}) AS photoIds
    FROM entries WHERE deletedAt IS NULL AND substr(date, 6) = ? ORDER BY date DESC`,
    [monthDay],
  );
  return rows.map(({ date, text, photoIds, hasDrawing }) => ({
    date,
    text: text.trimEnd(),
    photoIds: JSON.parse(photoIds),
    hasDrawing: Boolean(hasDrawing),
  }));
}
