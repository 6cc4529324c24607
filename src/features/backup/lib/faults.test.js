import { getBackupState } from './backupState';
import { uploadBackup } from './uploadBackup';
import { uploadRecords } from './uploadRecords';
import { dumpLibrary } from '../../../../dev/lib/dumpLibrary';
import { createMemoryServer } from '../../../../dev/memoryServer/createMemoryServer';
import { createRandom } from '../../../../dev/sample/random';
import {
  createTestDevice,
  readBackupData,
  readDeviceData,
  restoreTestBackup,
} from '../../../../dev/testing/backupDevices';
import { createFaultyDevice, FAULT_STEP_KINDS } from '../../../../dev/testing/faultyDevice';
import {
  expectConsistentRecords,
  OPERATIONS,
  readLibrary,
} from '../../../../dev/testing/libraryModel';
import { countPendingChanges, listChanges } from '../../../shared/database/outbox';
import { countLiveRecords } from '../../../shared/database/recordCounts';
import { getPhotoPath, getThumbnailPath } from '../../../shared/lib/photoPaths';

const FAULT_NAMES = Object.keys(FAULT_STEP_KINDS);
const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);
const OPERATION_NAMES = [...Object.keys(OPERATIONS), 'addPhoto', 'addNote', 'trashItem'];

async function editRandomly(device, random, editCount) {
  const model = { ...device, markerCount: random.nextInteger(900_000), expectedMarkers: new Set() };
  for (let editIndex = 0; editIndex < editCount; editIndex += 1) {
    await OPERATIONS[random.pickElement(OPERATION_NAMES)](model, random.nextInteger(1000));
  }
}

async function expectWholeDevice(device) {
  const { records, photoHashes } = await dumpLibrary(device);
  expectConsistentRecords(records);
  for (const { id, remoteKey } of records.photo) {
    expect(photoHashes[id]).toBe(remoteKey);
    expect(await device.fileStorage.hasFile(getThumbnailPath(id))).toBe(true);
  }
}

async function expectBackupEqualAfterRetry(device) {
  await uploadBackup(device);
  expect(await countPendingChanges(device.database)).toBe(0);
  expect(await readBackupData(device)).toEqual(await readDeviceData(device));
}

async function expectRestoredFrom(source, target) {
  expect(await readDeviceData(target)).toMatchObject(await readDeviceData(source));
  expect(await countLiveRecords(target.database)).toEqual(await countLiveRecords(source.database));
  await expectWholeDevice(target);
}

// Each scenario returns the number of steps at which its fault could have started.

async function runBackupScenario(seed, fault) {
  const random = createRandom(seed);
  const device = await createFaultyDevice(createMemoryServer());
  await editRandomly(device, random, 15);
  const isFirstBackup = seed % 2 === 1;
  if (!isFirstBackup) await uploadBackup(device);
  await editRandomly(device, random, 15);
  const expectedLibrary = await dumpLibrary(device);

  const stepCount = await device.runWithFault(fault, uploadBackup);

  expect(await dumpLibrary(device)).toEqual(expectedLibrary);
  await editRandomly(device, random, random.nextInteger(6));
  await expectBackupEqualAfterRetry(device);
  return stepCount;
}

async function runRestoreScenario(seed, fault) {
  const random = createRandom(seed);
  const server = createMemoryServer();
  const source = await createTestDevice(server);
  await editRandomly(source, random, 25);
  await uploadBackup(source);
  const target = await createFaultyDevice(server);
  await editRandomly(target, random, 8);
  const previousLibrary = await dumpLibrary(target);

  const stepCount = await target.runWithFault(fault, restoreTestBackup);

  const isSwapped = (await getBackupState(target.database)).link !== null;
  if (!isSwapped) {
    expect(await dumpLibrary(target)).toEqual(previousLibrary);
    await expect(uploadBackup(target)).rejects.toMatchObject({ code: 'backup_exists' });
    await restoreTestBackup(target);
  }
  await expectRestoredFrom(source, target);
  await expectBackupEqualAfterRetry(target);
  return stepCount;
}

// A fixed clock makes the order of the trash, and so each schedule, reproducible.
beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2026, 10, 17) });
});

describe.each([
  ['backup', runBackupScenario],
  ['restore', runRestoreScenario],
])('%s', (_, runScenario) => {
  describe.each(FAULT_NAMES)('with fault %s', (name) => {
    test.each(SEEDS)('ends whole and equal to the backup after a retry (seed %i)', async (seed) => {
      const stepCount = await runScenario(seed, { name, stepIndex: Infinity });
      const stepIndex = createRandom(seed).nextInteger(stepCount);

      expect(await runScenario(seed, { name, stepIndex })).toBeGreaterThan(stepIndex);
    });
  });

  test('survives a kill at each step of one schedule', async () => {
    const stepCount = await runScenario(1, { name: 'kill', stepIndex: Infinity });

    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      expect(await runScenario(1, { name: 'kill', stepIndex })).toBeGreaterThan(stepIndex);
    }
  });
});

test.each(Array.from({ length: 100 }, (_, index) => index))(
  'a backup with any subset of the latest changes restores to a consistent library (seed %i)',
  async (seed) => {
    const random = createRandom(seed);
    const server = createMemoryServer();
    const source = await createTestDevice(server);
    await editRandomly(source, random, 20);
    await uploadBackup(source);
    await editRandomly(source, random, 30);
    for (const { id, remoteKey } of (await readLibrary(source.database)).photo) {
      const bytes = await source.fileStorage.readBytes(getPhotoPath(id));
      await source.api.uploadPhoto(null, remoteKey, bytes);
    }
    for (const filter of ['ready', 'needsFileUpload']) {
      const changes = await listChanges(source.database, { filter, limit: 500 });
      const sentChanges = changes.filter(() => random.nextInteger(2) === 0);
      await uploadRecords({ ...source, retriedPhotoIds: new Set() }, sentChanges);
    }
    const target = await createTestDevice(server);
    const { recordCounts } = await target.api.getSnapshot();

    await restoreTestBackup(target);

    await expectWholeDevice(target);
    const { photos: photoCount } = await countLiveRecords(target.database);
    expect(photoCount).toBeGreaterThanOrEqual(recordCounts.photos);
    await expectBackupEqualAfterRetry(target);
  },
);
