/** Returns the number of live `entries`, `notes`, `photos` and `folders`. */
export function countLiveRecords(database) {
  return database.getFirst(
    `SELECT
       (SELECT count(*) FROM entries WHERE deletedAt IS NULL) AS entries,
       (SELECT count(*) FROM notes WHERE deletedAt IS NULL) AS notes,
       (SELECT count(*) FROM photos WHERE deletedAt IS NULL) AS photos,
       (SELECT count(*) FROM folders WHERE deletedAt IS NULL) AS folders`,
  );
}
