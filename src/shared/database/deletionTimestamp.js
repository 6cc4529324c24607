/**
 * Returns the current timestamp, advanced past any millisecond that a trashed record already has.
 * Records that share a `deletedAt` with their owner are restored with it, so each deletion needs
 * its own value.
 */
export async function createDeletionTimestamp(transaction) {
  for (let milliseconds = Date.now(); ; milliseconds += 1) {
    const timestamp = new Date(milliseconds).toISOString();
    const conflict = await transaction.getFirst(
      `SELECT 1 FROM entries WHERE deletedAt = ?
       UNION ALL SELECT 1 FROM notes WHERE deletedAt = ?
       UNION ALL SELECT 1 FROM photos WHERE deletedAt = ?
       UNION ALL SELECT 1 FROM folders WHERE deletedAt = ?`,
      [timestamp, timestamp, timestamp, timestamp],
    );
    if (!conflict) return timestamp;
  }
}
