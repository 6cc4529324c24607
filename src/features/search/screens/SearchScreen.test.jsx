import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';
import { saveEntryText } from '../../../shared/database/entries';
import { addDays } from '../../../shared/lib/dates';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await saveEntryText(services.database, '2026-05-05', 'Park walk');
  await saveEntryText(services.database, '2026-05-06', 'Zoo trip');
});

function typeQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

test('searches 300 ms after the last keystroke', async () => {
  await renderApp(services, 'Search');
  typeQuery('park');
  await advanceTime(299);
  expect(screen.getByText('Find a memory')).toBeOnTheScreen();

  await advanceTime(1);

  expect(screen.queryByText('Find a memory')).toBeNull();
  expect(await screen.findByText('Diary · 1')).toBeOnTheScreen();
});

test('keeps the results of a later query when an earlier one finishes last', async () => {
  await renderApp(services, 'Search');
  const { getAll } = services.database;
  jest.spyOn(services.database, 'getAll').mockImplementationOnce(async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, 2000));
    return getAll(...parameters);
  });

  typeQuery('park');
  await advanceTime(400);
  typeQuery('zoo');
  await advanceTime(400);
  await advanceTime(3000);

  expect(screen.getByRole('button', { name: /Zoo trip/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Park walk/ })).toBeNull();
});

test('loads the next page of a group', async () => {
  for (let index = 1; index <= 7; index += 1) {
    await saveEntryText(services.database, addDays('2026-03-01', -index), `Library ${index}`);
  }
  await renderApp(services, 'Search');
  typeQuery('library');

  fireEvent.press(await screen.findByRole('button', { name: 'Show more entries' }));

  expect(await screen.findByRole('button', { name: /Library 7/ })).toBeOnTheScreen();
});

test('opens the day of a result', async () => {
  const { navigation } = await renderApp(services, 'Search');
  typeQuery('park');

  fireEvent.press(await screen.findByRole('button', { name: /Park walk/ }));
  await advanceTime(50);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'DayEntry',
    params: { date: '2026-05-05' },
  });
});

test('refuses a query past its limit', async () => {
  await renderApp(services, 'Search');

  typeQuery('あ'.repeat(201));

  expect(await screen.findByText('Use up to 200 characters.')).toBeOnTheScreen();
});
