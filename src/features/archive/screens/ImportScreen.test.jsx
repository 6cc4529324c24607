import { fireEvent, screen } from '@testing-library/react-native';

import { buildJournal, buildZip } from '../../../../dev/testing/archives';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';
import { countLiveRecords } from '../../../shared/database/recordCounts';
import { isSystemInterfaceOpen } from '../../../shared/lib/systemInterface';
import { PICKED_ARCHIVE_PATH } from '../lib/temporaryPaths';

const MEMBERS = {
  'Journal.json': buildJournal({ text: 'Zoo', photos: [{ md5: 'aa' }], videos: [{}, {}] }),
  'photos/aa.jpeg': 'image',
};

let services;

beforeEach(async () => {
  services = await createTestServices();
  await renderApp(services, 'Import');
});

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(50);
}

function pickFile(bytes = buildZip(MEMBERS), buttonName = 'Choose a file') {
  services.documentPicker.pickArchive.mockImplementationOnce(async () => {
    await services.fileStorage.writeBytes(PICKED_ARCHIVE_PATH, bytes);
    return { name: 'Export.zip' };
  });
  return pressButton(buttonName);
}

test('previews the file before it adds anything', async () => {
  await pickFile();

  expect(screen.getByLabelText('Entries: 1')).toBeVisible();
  expect(await countLiveRecords(services.database)).toMatchObject({ entries: 0, photos: 0 });
});

test('adds what it previewed', async () => {
  await pickFile();

  await pressButton('Start import');

  expect(screen.getByText('Import complete')).toBeVisible();
  expect(await countLiveRecords(services.database)).toMatchObject({ entries: 1, photos: 1 });
});

test('lists the dates of what it leaves out', async () => {
  await pickFile();

  await pressButton('Videos, 2');

  expect(screen.getByText('Wed, May 1, 2024 × 2')).toBeVisible();
});

test('offers no import of a file that was already imported', async () => {
  await pickFile();
  await pressButton('Start import');

  await pickFile(buildZip(MEMBERS), 'Import another file');

  expect(screen.getByText('Nothing new to add')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Start import' })).toBeNull();
});

test('names the cause when the file is refused', async () => {
  await pickFile(buildZip({ '../a.json': '{}' }));

  expect(screen.getByText(/“..\/a.json” points outside the ZIP file/)).toBeVisible();
});

test('keeps the preview when the picker is cancelled', async () => {
  await pickFile();

  await pressButton('Choose another file');

  expect(screen.getByRole('button', { name: 'Start import' })).toBeEnabled();
});

test('drops the preview when the next file cannot be copied', async () => {
  await pickFile();
  services.documentPicker.pickArchive.mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton('Choose another file');

  expect(screen.getByText(/has room for a copy/)).toBeVisible();
});

test('marks the picker as a system interface, so that it does not trigger the app lock', async () => {
  services.documentPicker.pickArchive.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 1000, null)),
  );

  await pressButton('Choose a file');

  expect(isSystemInterfaceOpen()).toBe(true);
  await advanceTime(1000);
});

test('continues after storage ran out', async () => {
  await pickFile();
  jest.spyOn(services.fileStorage, 'getAvailableByteCount').mockResolvedValueOnce(0);
  await pressButton('Start import');

  await pressButton('Continue');
  await pressButton('Start import');

  expect(await countLiveRecords(services.database)).toMatchObject({ entries: 1, photos: 1 });
});

test('leaves no partial entry when it is stopped', async () => {
  await pickFile();
  services.fileStorage.getAvailableByteCount = () =>
    new Promise((resolve) => setTimeout(resolve, 1000, Infinity));
  await pressButton('Start import');

  await pressButton('Stop');
  await advanceTime(1000);

  expect(screen.getByText('Import stopped')).toBeVisible();
  expect(await countLiveRecords(services.database)).toMatchObject({ entries: 0, photos: 0 });
});

test('deletes its copy of the file when the screen closes', async () => {
  await pickFile();

  await pressButton('Back');

  expect(await services.fileStorage.hasFile(PICKED_ARCHIVE_PATH)).toBe(false);
});
