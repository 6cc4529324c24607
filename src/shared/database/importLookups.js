/** Returns a Map from the id of each entry that was merged into another to that entry's id. */
export async function loadMergeTargetIds(database) {
  const rows = await database.getAll(
    'SELECT value AS mergedId, entries.id AS targetId FROM entries, json_each(entries.mergedIds)',
  );
  return new Map(rows.map(({ mergedId, targetId }) => [mergedId, targetId]));
}

export function findEqualChildProfile(database, { name, birthDate }) {
  return database.getFirst('SELECT * FROM childProfiles WHERE name = ? AND birthDate = ?', [
    name,
    birthDate,
  ]);
}
