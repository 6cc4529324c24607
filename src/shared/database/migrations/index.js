import { initialSchema } from './001_initial';
import { backupTransferSchema } from './002_backupTransfers';
import { UserFacingError } from '../../lib/errors';

// The SQL at index i takes the database from user_version i to i + 1. A released one never changes.
const MIGRATIONS = [initialSchema, backupTransferSchema];

export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const { user_version: storedVersion } = await database.getFirst('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new UserFacingError(
      'database_too_new',
      `user_version=${storedVersion} is above the supported version ${migrations.length}`,
    );
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await database.runTransaction((transaction) =>
      transaction.runScript(`${migrations[version]}; PRAGMA user_version = ${version + 1};`),
    );
  }
}
