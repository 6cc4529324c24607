import { act, fireEvent, screen } from '@testing-library/react-native';

import { createAccountServices } from '../../../../dev/testing/accountServices';
import { createTestDevice, setSubscriptionEnd } from '../../../../dev/testing/backupDevices';
import { pressButton } from '../../../../dev/testing/pressButton';
import { addTestReminder } from '../../../../dev/testing/reminders';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { addTestPhoto } from '../../../../dev/testing/storageServices';
import { createTestServices } from '../../../../dev/testing/testServices';
import { getEntry, saveEntryText } from '../../../shared/database/entries';
import { replaceSettings } from '../../../shared/database/settingsRecord';
import { getSettings } from '../../../shared/stores/settingsStore';
import { updateBackupState } from '../lib/backupState';
import { uploadBackup } from '../lib/uploadBackup';

const DATE = '2026-11-03';

let services;
let source;

async function confirmRestore() {
  await pressButton('Restore this backup');
  await pressButton('Restore');
}

/** Starts a restore whose photo download waits. Returns the function that lets it finish. */
async function startBlockedRestore() {
  let releaseDownload;
  services.transport.interceptNextRequest(
    'GET /backup/photos/*',
    (deliverRequest) =>
      new Promise((resolve) => (releaseDownload = () => resolve(deliverRequest()))),
  );
  await confirmRestore();
  return () => {
    releaseDownload();
    return advanceTime(50);
  };
}

beforeEach(async () => {
  services = await createTestServices(await createAccountServices({ billingStatus: 'none' }));
  source = await createTestDevice(services.server);
  await addTestPhoto(source, { type: 'entry', date: DATE });
  await uploadBackup(source);
});

test('shows the date, the counts and the changes that the source had pending', async () => {
  await source.api.uploadItems(null, { items: [], pendingChangeCount: 3 });

  await renderApp(services, 'Restore');

  expect(screen.getByText('Nov 17, 2026, 9:00 AM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photos: 1')).toBeOnTheScreen();
  expect(screen.getByText(/still had 3 changes to upload/)).toBeOnTheScreen();
});

test('the confirmation says what goes to the trash', async () => {
  await saveEntryText(services.database, '2026-11-10', 'On the new phone');
  await renderApp(services, 'Restore');

  await pressButton('Restore this backup');

  expect(screen.getByText(/1 item that’s only on this phone goes to Trash/)).toBeOnTheScreen();
});

test('the confirmation asks before the diary of another account is uploaded', async () => {
  await updateBackupState(services.database, { accountId: 'another-account' });
  await renderApp(services, 'Restore');

  await pressButton('Restore this backup');

  expect(screen.getByText(/Trash will be uploaded to user@example.com/)).toBeOnTheScreen();
});

test('the confirmation of a replaced backup says that it displaces the current one', async () => {
  await services.api.claimBackup({ mode: 'replace' });
  await renderApp(services, 'Restore');
  fireEvent.press(screen.getByRole('radio', { name: /Replaced/ }));

  await pressButton('Restore this backup');

  expect(screen.getByText(/It also replaces your current backup/)).toBeOnTheScreen();
});

test('settings and reminders take effect without a restart', async () => {
  await replaceSettings(source.database, { theme: 'forest' });
  await addTestReminder(source.database, { date: '2026-11-20', title: 'Vaccination' });
  await uploadBackup(source);
  await renderApp(services, 'Restore');

  await confirmRestore();

  expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  expect(getSettings().theme).toBe('forest');
  expect(await services.notifier.listPendingIds()).toHaveLength(1);
});

test('Stop keeps the previous data', async () => {
  await renderApp(services, 'Restore');
  const finishDownload = await startBlockedRestore();
  expect(screen.getByRole('progressbar', { name: 'Downloading photos' })).toBeOnTheScreen();

  await pressButton('Stop');
  await finishDownload();

  expect(await getEntry(services.database, DATE)).toBeNull();
  expect(screen.getByRole('button', { name: 'Restore this backup' })).toBeOnTheScreen();
});

test('an editor that opens on top stops the restore', async () => {
  const { navigation } = await renderApp(services, 'Restore');
  const finishDownload = await startBlockedRestore();

  await act(async () => navigation.navigate('DayEntry', { date: DATE }));
  await finishDownload();

  expect(await getEntry(services.database, DATE)).toBeNull();
});

test('leads to Premium once the restore window has ended', async () => {
  await setSubscriptionEnd(source, -31);
  const { navigation } = await renderApp(services, 'Restore');

  await pressButton('See Premium');

  expect(navigation.getCurrentRoute().name).toBe('Premium');
});
