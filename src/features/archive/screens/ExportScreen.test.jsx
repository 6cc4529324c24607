import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { addTestPhoto } from '../../../../dev/testing/storageServices';
import { createTestServices } from '../../../../dev/testing/testServices';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const EXPORT_PATH = 'temporary/archive/export/koyomi-diary-2026-11-17.zip';

let services;

beforeEach(async () => {
  useKeepAwake.mockClear();
  services = await createTestServices();
});

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(50);
}

async function startExport() {
  await addTestPhoto(services, { type: 'entry', date: '2026-11-17' });
  await renderApp(services, 'Export');
  await pressButton('Start export');
}

function delayPhotoReads(milliseconds) {
  const { readBytes } = services.fileStorage;
  services.fileStorage.readBytes = async (path) => {
    await new Promise((resolve) => setTimeout(resolve, milliseconds));
    return readBytes(path);
  };
}

test('says that an empty library has nothing to export', async () => {
  await renderApp(services, 'Export');

  expect(screen.getByText('Nothing to export yet')).toBeVisible();
});

test('opens the share sheet for the exported file', async () => {
  await startExport();

  await pressButton('Save or share');

  expect(services.sharing.shareFile.mock.calls).toEqual([
    [services.fileStorage.getUri(EXPORT_PATH), 'application/zip'],
  ]);
});

test('deletes the file when the screen closes', async () => {
  await startExport();
  await pressButton('Save or share');

  await pressButton('Done');

  expect(await services.fileStorage.hasFile(EXPORT_PATH)).toBe(false);
});

test('asks before it discards a file that was not shared', async () => {
  await startExport();

  await pressButton('Back');

  expect(screen.getByText('Your export isn’t saved yet')).toBeOnTheScreen();
  expect(await services.fileStorage.hasFile(EXPORT_PATH)).toBe(true);
});

test('shows progress and keeps the screen awake while it runs', async () => {
  delayPhotoReads(1000);

  await startExport();

  expect(screen.getByText('0 / 1')).toBeVisible();
  expect(useKeepAwake).toHaveBeenCalled();
});

test('returns to the start with no error when it is stopped', async () => {
  delayPhotoReads(1000);
  await startExport();

  await pressButton('Stop');
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Start export' })).toBeVisible();
  expect(screen.queryByText(/didn’t finish/)).toBeNull();
});

test('says how much storage is lacking', async () => {
  services.fileStorage.getAvailableByteCount = async () => 0;

  await startExport();

  expect(screen.getByText('Your phone needs about 1 MB more free space.')).toBeVisible();
});
