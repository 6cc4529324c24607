import { openDatabaseAsync } from 'expo-sqlite';

import { openDeviceDatabase } from './database';
import { createTestConnection } from '../../dev/testing/database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('retries a failed open, then shares one database', async () => {
  openDatabaseAsync
    .mockRejectedValueOnce(new Error('unable to open database file'))
    .mockResolvedValueOnce(createTestConnection());
  await expect(openDeviceDatabase()).rejects.toThrow('unable to open');

  expect(await openDeviceDatabase()).toBe(await openDeviceDatabase());
});
