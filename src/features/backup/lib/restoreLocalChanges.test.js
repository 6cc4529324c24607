import { replaceBackup } from './backupLink';
import { uploadBackup } from './uploadBackup';
import { createMemoryServer } from '../../../../dev/memoryServer/createMemoryServer';
import {
  createTestDevice,
  createTestSession,
  readBackupData,
  readDeviceData,
  restoreTestBackup,
} from '../../../../dev/testing/backupDevices';
import { createTestDrawing } from '../../../../dev/testing/records';
import { addTestPhoto } from '../../../../dev/testing/storageServices';
import { getDrawingByOwnerId, saveDrawing } from '../../../shared/database/drawings';
import { getEntry, saveEntryText } from '../../../shared/database/entries';
import { createFolder } from '../../../shared/database/folders';
import { createNote, saveNote } from '../../../shared/database/notes';
import { getRecord } from '../../../shared/database/records';
import { purgeExpiredItems } from '../../../shared/database/trash/purge';
import { countDaysLeft, listTrashItems } from '../../../shared/database/trash/trashItems';
import { trashRecord } from '../../../shared/database/trash/trashRecord';
import { MILLISECONDS_PER_DAY } from '../../../shared/lib/dates';
import { getPhotoPath } from '../../../shared/lib/photoPaths';

const DATE = '2026-11-03';
const OWNER = { type: 'entry', date: DATE };

let server;
let device;
let database;
let entry;
let note;
let photo;

function advanceDays(dayCount) {
  jest.setSystemTime(Date.now() + dayCount * MILLISECONDS_PER_DAY);
}

async function signInAgain(email) {
  Object.assign(device, await createTestSession(server, device.transport.httpClient, email));
}

/** Restores, and returns the argument of the confirmation. */
async function restoreWithEffects(options) {
  const confirmRestore = jest.fn(async () => true);
  await restoreTestBackup(device, { confirmRestore, ...options });
  return confirmRestore.mock.calls[0][0];
}

async function listTrashedRecords() {
  const items = await listTrashItems(database);
  return Promise.all(items.map(({ type, id }) => getRecord(database, type, id)));
}

async function editOnOtherDevice(editLibrary) {
  const otherDevice = await createTestDevice(server);
  await restoreTestBackup(otherDevice);
  await editLibrary(otherDevice.database);
  await uploadBackup(otherDevice);
  await signInAgain();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.UTC(2026, 10, 17) });
  server = createMemoryServer();
  device = await createTestDevice(server);
  ({ database } = device);
  entry = await saveEntryText(database, DATE, 'Old');
  note = await createNote(database, { title: 'Old' });
  photo = await addTestPhoto(device, OWNER);
  await uploadBackup(device);
  advanceDays(1);
});

test('an older backup leaves newer, already uploaded text in the trash', async () => {
  await replaceBackup(device);
  await saveEntryText(database, DATE, 'New');
  await saveNote(database, { id: note.id, title: 'New' });
  await uploadBackup(device);
  const [backup] = (await device.api.getSnapshot()).replacedBackups;

  const effects = await restoreWithEffects({ backup });

  expect(effects).toMatchObject({ overwrittenCount: 0, replacedCount: 2, copiedCount: 2 });
  expect(await getEntry(database, DATE)).toMatchObject({ text: 'Old' });
  expect(await listTrashedRecords()).toMatchObject([{ title: 'New' }, { text: 'New' }]);
});

test('an unsent drawing stays with the copy of its entry, which is then backed up', async () => {
  await saveDrawing(database, OWNER, createTestDrawing());

  await restoreWithEffects();
  await uploadBackup(device);

  const [copy] = await listTrashedRecords();
  expect(await getDrawingByOwnerId(database, copy.id)).toMatchObject(createTestDrawing());
  expect(await readBackupData(device)).toEqual(await readDeviceData(device));
});

test('unsent text stays in the trash even if another device edited the entry later', async () => {
  await saveEntryText(database, DATE, 'Unsent');
  advanceDays(1);
  await editOnOtherDevice((otherDatabase) => saveEntryText(otherDatabase, DATE, 'Later'));

  await restoreWithEffects();

  expect(await listTrashedRecords()).toMatchObject([{ text: 'Unsent' }]);
});

test('an outdated local version leaves no copy', async () => {
  await editOnOtherDevice((otherDatabase) => saveEntryText(otherDatabase, DATE, 'Later'));

  expect(await restoreWithEffects()).toMatchObject({ replacedCount: 1, copiedCount: 0 });
  expect(await listTrashedRecords()).toEqual([]);
});

test('a live entry that the backup trashed long ago gets 30 days, with its photo', async () => {
  await editOnOtherDevice((otherDatabase) => trashRecord(otherDatabase, 'entry', entry.id));
  advanceDays(31);

  expect(await restoreWithEffects()).toMatchObject({ trashedCount: 2 });

  const items = await listTrashItems(database);
  expect(items.map(({ id, deletedAt }) => [id, countDaysLeft(deletedAt)])).toEqual([
    [entry.id, 30],
  ]);
});

test('the confirmation counts photos and folders that go to the trash', async () => {
  await addTestPhoto(device, OWNER);
  await createFolder(database, { name: 'Recipes' });

  expect(await restoreWithEffects()).toMatchObject({ trashedCount: 2, isAccountChanged: false });
});

test('the confirmation reports that the library belongs to another account', async () => {
  await uploadBackup(await createTestDevice(server, { email: 'other@example.com' }));
  await signInAgain('other@example.com');

  expect(await restoreWithEffects()).toMatchObject({ isAccountChanged: true });
});

test('a purge during the restore keeps a photo file that the restore reuses', async () => {
  await trashRecord(database, 'photo', photo.id);
  advanceDays(31);
  async function confirmRestore() {
    await purgeExpiredItems(database, device.fileStorage);
    return true;
  }

  await restoreTestBackup(device, { confirmRestore });

  expect(await device.fileStorage.hasFile(getPhotoPath(photo.id))).toBe(true);
});

test('an abort is ignored once the claim is sent', async () => {
  await saveEntryText(database, DATE, 'New');
  const abortController = new AbortController();
  device.transport.interceptNextRequest('POST /backup/claim', (deliverRequest) => {
    abortController.abort();
    return deliverRequest();
  });

  await restoreTestBackup(device, { signal: abortController.signal });

  expect(await getEntry(database, DATE)).toMatchObject({ text: 'Old' });
});
