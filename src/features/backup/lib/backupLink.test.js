import { replaceBackup } from './backupLink';
import { getBackupState, updateBackupState } from './backupState';
import { uploadBackup } from './uploadBackup';
import { createMemoryServer } from '../../../../dev/memoryServer/createMemoryServer';
import {
  createNetworkError,
  createTestDevice,
  readBackupData,
  readDeviceData,
  restoreTestBackup,
  TEST_EMAIL,
} from '../../../../dev/testing/backupDevices';
import { addTestPhoto, createStorageServices } from '../../../../dev/testing/storageServices';
import { saveEntryText } from '../../../shared/database/entries';

let server;
let device;

beforeEach(async () => {
  server = createMemoryServer();
  device = await createTestDevice(server);
  await addTestPhoto(device, { type: 'entry', date: '2026-11-03' });
  await uploadBackup(device);
});

async function signInAgain(email) {
  const { api, accountId, transport } = await createTestDevice(server, { email });
  return { ...device, api, accountId, transport };
}

async function expectRefusedUpload(uploadingDevice, code) {
  const snapshot = await uploadingDevice.api.getSnapshot();
  await saveEntryText(uploadingDevice.database, '2026-11-10', 'Unsent');

  await expect(uploadBackup(uploadingDevice)).rejects.toMatchObject({ code });

  expect(await uploadingDevice.api.getSnapshot()).toEqual(snapshot);
}

function loseNextClaimResponse({ transport }) {
  transport.interceptNextRequest('POST /backup/claim', (deliverRequest) => {
    deliverRequest();
    throw createNetworkError();
  });
}

async function writeFromSecondDevice() {
  const secondDevice = await createTestDevice(server);
  await restoreTestBackup(secondDevice);
  await saveEntryText(secondDevice.database, '2026-11-04', 'On the second device');
  await uploadBackup(secondDevice);
}

test('a new device does not upload into an existing backup', async () => {
  await expectRefusedUpload(await createTestDevice(server), 'backup_exists');
});

test('a reinstall that kept the token does not upload into the backup', async () => {
  await expectRefusedUpload({ ...device, ...(await createStorageServices()) }, 'backup_exists');
});

test('a different account receives nothing without approval', async () => {
  await expectRefusedUpload(await signInAgain('other@example.com'), 'account_changed');
});

test('a backup that was deleted elsewhere is not recreated without approval', async () => {
  await (await createTestDevice(server)).api.deleteBackup();

  await expectRefusedUpload(device, 'backup_missing');
});

test('a server rollback is a divergence', async () => {
  server.state.users.get(TEST_EMAIL).backups[0].cursor -= 1;

  await expectRefusedUpload(device, 'backup_diverged');
});

test('a device rollback is a divergence, even if no revision conflicts', async () => {
  const earlierState = await getBackupState(device.database);
  await saveEntryText(device.database, '2026-11-04', 'Later');
  await uploadBackup(device);
  await updateBackupState(device.database, earlierState);

  await expectRefusedUpload(device, 'backup_diverged');
});

test('a new session on the same device continues its backup', async () => {
  const signedInDevice = await signInAgain();
  await saveEntryText(device.database, '2026-11-04', 'Written while signed out');

  await uploadBackup(signedInDevice);

  expect(await readBackupData(signedInDevice)).toEqual(await readDeviceData(device));
});

test('the previous device does not upload after another one has written', async () => {
  await writeFromSecondDevice();

  await expectRefusedUpload(await signInAgain(), 'backup_diverged');
});

test('the previous device does not upload after a restore that claimed but never swapped', async () => {
  await writeFromSecondDevice();
  const signedInDevice = await signInAgain();
  loseNextClaimResponse(signedInDevice);
  await expect(restoreTestBackup(signedInDevice)).rejects.toThrow('Network Error');

  await expectRefusedUpload(signedInDevice, 'backup_diverged');
});

test('replacing uploads every record again, but no photo file that the account has', async () => {
  await replaceBackup(device);
  await uploadBackup(device);

  expect(await readBackupData(device)).toEqual(await readDeviceData(device));
  expect(device.transport.listRequests('PUT /backup/photos/*')).toHaveLength(1);
});

test('a replacement whose response was lost completes at the next upload', async () => {
  loseNextClaimResponse(device);
  await expect(replaceBackup(device)).rejects.toThrow('Network Error');

  await uploadBackup(device);

  expect(await readBackupData(device)).toEqual(await readDeviceData(device));
  expect((await device.api.getSnapshot()).replacedBackups).toHaveLength(1);
});
