import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../dev/testing/pressButton';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';
import { saveChildProfile } from '../../../shared/database/childProfiles';
import { saveEntryText } from '../../../shared/database/entries';

async function renderOnThisDay(date) {
  const services = await createTestServices();
  await saveChildProfile(services.database, { name: 'Hana', birthDate: '2024-02-17' });
  await saveEntryText(services.database, '2024-02-29', 'First bath');
  await saveEntryText(services.database, '2024-11-17', 'First tooth');
  await saveEntryText(services.database, '2025-11-17', 'First shoes');
  return renderApp(services, 'OnThisDay', { date });
}

test('stacks the years newest first, with the age in each', async () => {
  await renderOnThisDay('2026-11-17');

  const cards = screen.getAllByLabelText(/^(This year|\d years? ago),/);

  expect(cards).toHaveLength(3);
  expect(cards[0]).toHaveTextContent(/^2026.*2 years 9 monthsWrite about this day$/);
  expect(cards[1]).toHaveTextContent(/^2025.*1 year 9 monthsFirst shoes$/);
  expect(cards[2]).toHaveTextContent(/^2024.*9 months oldFirst tooth$/);
});

test('opens the entry of the pressed year', async () => {
  const { navigation } = await renderOnThisDay('2026-11-17');

  await pressButton(/First tooth/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'DayEntry',
    params: { date: '2024-11-17' },
  });
});

test('reaches February 29 from a common year', async () => {
  await renderOnThisDay('2026-03-01');

  await pressButton('Previous day');

  expect(screen.getByText('First bath')).toBeOnTheScreen();
});

test('invites this year’s entry on a day that has none', async () => {
  const { navigation } = await renderOnThisDay('2026-11-17');
  await pressButton('Next day');

  await pressButton('Write about this day');

  expect(navigation.getCurrentRoute().params).toEqual({ date: '2026-11-18' });
});
