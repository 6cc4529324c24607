import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp, setAppState } from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';
import { getEntry, saveEntryText } from '../../../shared/database/entries';
import { countTrashItems } from '../../../shared/database/trash/trashItems';
import { trashRecord } from '../../../shared/database/trash/trashRecord';
import { MILLISECONDS_PER_DAY } from '../../../shared/lib/dates';

let database;

beforeEach(async () => {
  const services = await createTestServices();
  database = services.database;
  const entry = await saveEntryText(database, '2026-11-12', 'Park walk');
  await trashRecord(database, 'entry', entry.id);
  await renderApp(services, 'Trash');
});

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(50);
}

test('restores an entry from its preview', async () => {
  await pressButton('Entry for November 12, Diary, 30 days left');
  expect(await screen.findByText('Park walk')).toBeOnTheScreen();

  await pressButton('Restore');

  expect(await getEntry(database, '2026-11-12')).toMatchObject({ text: 'Park walk' });
  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
});

test('deletes an item forever after a confirmation', async () => {
  await pressButton(/Entry for November 12/);
  await pressButton('Delete forever');
  expect(await countTrashItems(database)).toBe(1);

  await pressButton('Delete forever');

  expect(await database.getAll('SELECT * FROM entries')).toEqual([]);
});

test.each([
  ['Delete forever', 0],
  ['Cancel', 1],
])('answering %s to Empty trash leaves %i items', async (answer, expectedCount) => {
  await pressButton('Empty trash');

  await pressButton(answer);

  expect(await countTrashItems(database)).toBe(expectedCount);
});

test('purges when the running app reaches a later day', async () => {
  jest.setSystemTime(Date.now() + 30 * MILLISECONDS_PER_DAY);

  await setAppState('active');

  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
});
