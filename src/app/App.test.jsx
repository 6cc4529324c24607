import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { App } from './App';
import { CrashBoundary } from './CrashBoundary';
import { createTestConnection, createTestDatabase } from '../../dev/testing/database';
import { advanceTime } from '../../dev/testing/renderApp';
import { createTestServices } from '../../dev/testing/testServices';

test('offers a retry when the database does not open', async () => {
  const services = await createTestServices();
  jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  render(<App services={services} />);
  expect(await screen.findByText('Couldn’t open your diary')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime(50);

  expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeOnTheScreen();
});

test('asks for an update when the database is newer than the app', async () => {
  const connection = createTestConnection();
  await connection.execAsync('PRAGMA user_version = 999');
  const services = await createTestServices({ openDatabase: () => createTestDatabase(connection) });

  render(<App services={services} />);

  expect(await screen.findByText(/Update the app to open it/)).toBeOnTheScreen();
});

test('recovers from a render error', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('Render failed');
  });
  render(
    <CrashBoundary>
      <Content />
    </CrashBoundary>,
  );
  consoleError.mockRestore();
  Content.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
