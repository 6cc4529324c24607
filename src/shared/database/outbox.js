/**
 * Marks a record as changed since its last upload. Replacing the row assigns the next value of
 * the table's AUTOINCREMENT counter, which is the database-wide revision.
 */
export function enqueueChange(transaction, recordType, recordId) {
  return transaction.runStatement(
    'INSERT OR REPLACE INTO outbox (recordId, recordType) VALUES (?, ?)',
    [recordId, recordType],
  );
}
