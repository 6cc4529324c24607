import { act, screen, within } from '@testing-library/react-native';

import { dumpLibrary } from '../../../../dev/lib/dumpLibrary';
import { createAccountServices } from '../../../../dev/testing/accountServices';
import { createNetworkError, createTestDevice } from '../../../../dev/testing/backupDevices';
import { pressButton } from '../../../../dev/testing/pressButton';
import { advanceTime, renderApp, setAppState } from '../../../../dev/testing/renderApp';
import { addTestPhoto } from '../../../../dev/testing/storageServices';
import { createTestServices } from '../../../../dev/testing/testServices';
import { saveEntryText } from '../../../shared/database/entries';
import { createNote } from '../../../shared/database/notes';
import { getPhotoPath } from '../../../shared/lib/photoPaths';
import { uploadBackup } from '../lib/uploadBackup';

const DATE = '2026-11-03';
const FIVE_MINUTES = 5 * 60_000;

let services;

async function editEntry() {
  await act(() => saveEntryText(services.database, DATE, 'Zoo'));
  await advanceTime(50);
}

beforeEach(async () => {
  services = await createTestServices(await createAccountServices({ billingStatus: 'active' }));
  await saveEntryText(services.database, DATE, 'Park walk');
});

test('with no account, the only request is for holidays', async () => {
  await services.tokenStorage.deleteToken();
  await renderApp(services, 'AccountBackup');

  await editEntry();
  await act(() => services.billing.setStatus('active'));
  await setAppState('background');
  await setAppState('active');
  await advanceTime(FIVE_MINUTES);

  expect(services.transport.requests).toEqual(services.transport.listRequests('GET /holidays'));
  expect(services.liveUpdates.connect).not.toHaveBeenCalled();
});

test.each(['none', 'expired'])('Back up now opens Premium with status %s', async (status) => {
  await services.billing.setStatus(status);
  const { navigation } = await renderApp(services, 'AccountBackup');

  await pressButton('Back up now');

  expect(navigation.getCurrentRoute().name).toBe('Premium');
});

test('says "Backed up" only while the queue is empty', async () => {
  await renderApp(services, 'AccountBackup');
  await editEntry();
  expect(screen.queryByText('Backed up')).toBeNull();

  await pressButton('Back up now');

  expect(screen.getByText('Backed up')).toBeOnTheScreen();
  expect(screen.getByText('Last backup: Today 9:00 AM')).toBeOnTheScreen();
});

test('names a rejected record', async () => {
  const photo = await addTestPhoto(services, { type: 'entry', date: DATE });
  await services.fileStorage.deleteFile(getPhotoPath(photo.id));

  await renderApp(services, 'AccountBackup');

  expect(screen.getByText('Photo · November 3, 2026')).toBeOnTheScreen();
});

test('an existing backup is replaced only after both counts are shown', async () => {
  const otherDevice = await createTestDevice(services.server);
  await createNote(otherDevice.database, { title: 'Soup' });
  await uploadBackup(otherDevice);
  await renderApp(services, 'AccountBackup');
  await advanceTime(50);
  expect(within(screen.getByLabelText(/^Cloud/)).getByLabelText('Notes: 1')).toBeOnTheScreen();
  expect(within(screen.getByLabelText('This phone')).getByLabelText('Notes: 0')).toBeOnTheScreen();

  await pressButton('Replace the backup');
  await pressButton('Replace');

  expect(await services.api.getSnapshot()).toMatchObject({
    recordCounts: { entries: 1, notes: 0 },
    replacedBackups: [{ recordCounts: { notes: 1 } }],
  });
});

test.each([
  ['Sign out', 'Sign out', 'Not backed up'],
  ['Delete cloud copy', 'Delete', 'Automatic backup is off'],
  ['Delete account', 'Delete', 'Not backed up'],
])('%s leaves local data unchanged', async (label, confirmLabel, expectedStatus) => {
  await renderApp(services, 'AccountBackup');
  const expectedLibrary = await dumpLibrary(services);

  await pressButton(label);
  await pressButton(confirmLabel);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  expect(await dumpLibrary(services)).toEqual(expectedLibrary);
});

describe('the banner', () => {
  async function claimFromOtherDevice() {
    await (await createTestDevice(services.server)).api.claimBackup({ mode: 'replace' });
  }

  test.each([
    ['Sign in to keep backing up.', 'Sign in', 'SignIn', () => services.api.revokeSession()],
    ['Backup has moved to another phone.', 'Review', 'AccountBackup', claimFromOtherDevice],
    [
      'Premium ended, so backup has stopped.',
      'Renew',
      'Premium',
      () => jest.setSystemTime(new Date(2026, 11, 20)),
    ],
    [
      'Backup is paused. Restore or replace it.',
      'Review',
      'AccountBackup',
      () => void ([...services.server.state.users.values()][0].backups[0].cursor -= 1),
    ],
    [
      'Cloud storage is full.',
      'Review',
      'AccountBackup',
      () => void (services.server.state.quotaByteCount = 0),
    ],
  ])('says "%s" and offers %s', async (message, actionLabel, expectedRoute, causeError) => {
    const { navigation } = await renderApp(services);
    await causeError();
    await act(() => createNote(services.database, { title: 'Soup' }));
    await advanceTime(FIVE_MINUTES);
    expect(screen.getByText(message)).toBeOnTheScreen();

    await pressButton(actionLabel);

    expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
  });

  test('appears after three failures and goes when a retry succeeds', async () => {
    await renderApp(services);
    services.transport.interceptRequest = () => Promise.reject(createNetworkError());
    await editEntry();
    await advanceTime(FIVE_MINUTES);
    expect(screen.getByText('Backup didn’t finish.')).toBeOnTheScreen();
    services.transport.interceptRequest = null;

    await pressButton('Try again');

    expect(screen.queryByText(/^Back(up|ing up)/)).toBeNull();
  });
});
