import { fireEvent, screen } from '@testing-library/react-native';

import { injectDatabaseFault } from '../../../../dev/lib/databaseFaults';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';
import { listChildProfiles, saveChildProfile } from '../../../shared/database/childProfiles';

let services;

async function pressLabels(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getByRole('button', { name: label }));
    await advanceTime(50);
  }
}

async function startNewProfile(name) {
  await renderApp(services, 'Children');
  await pressLabels('Add a child');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

async function openSavedProfile() {
  const profile = await saveChildProfile(services.database, {
    name: 'Hana',
    birthDate: '2025-07-01',
  });
  await renderApp(services, 'Children');
  await pressLabels('Hana, 1 year 4 months');
  return profile;
}

beforeEach(async () => {
  services = await createTestServices();
});

test('adds a child and lists their age', async () => {
  await startNewProfile('Sora');

  await pressLabels(/^Birth date/, 'Done', 'Save');

  expect(screen.getByLabelText('Sora, 0 days old')).toBeOnTheScreen();
});

test('starts the next child with an empty form', async () => {
  await startNewProfile('Sora');

  await pressLabels(/^Birth date/, 'Done', 'Save', 'Add a child');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('asks for a missing birth date', async () => {
  await startNewProfile('Sora');

  await pressLabels('Save');

  expect(screen.getByText('Choose a birth date.')).toBeOnTheScreen();
});

test('asks for a missing name', async () => {
  await startNewProfile(' ');

  await pressLabels(/^Birth date/, 'Done', 'Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test('keeps the input when saving fails', async () => {
  await startNewProfile('Sora');
  const removeFault = injectDatabaseFault(services.database, 'failWrites');
  await pressLabels(/^Birth date/, 'Done', 'Save');
  expect(screen.getByText('That didn’t work. Please try again.')).toBeOnTheScreen();
  removeFault();

  await pressLabels('Save');

  expect(await listChildProfiles(services.database)).toMatchObject([{ name: 'Sora' }]);
});

test('renames a child', async () => {
  const profile = await openSavedProfile();

  fireEvent.changeText(screen.getByLabelText('Name'), 'Hanako');
  await pressLabels('Save');

  expect(await listChildProfiles(services.database)).toEqual([{ ...profile, name: 'Hanako' }]);
});

test.each([
  ['Remove', 0],
  ['Cancel', 1],
])('answering %s to the removal leaves %d profiles', async (answer, expectedCount) => {
  await openSavedProfile();

  await pressLabels('Remove', answer);

  expect(await listChildProfiles(services.database)).toHaveLength(expectedCount);
});
