import { fireEvent, screen } from '@testing-library/react-native';

import { injectDatabaseFault } from '../../../../dev/lib/databaseFaults';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';
import { createFolder, listFolders } from '../../../shared/database/folders';
import { createNote } from '../../../shared/database/notes';

async function openFolders(names) {
  const services = await createTestServices();
  for (const name of names) await createFolder(services.database, { name });
  await renderApp(services, 'Home', { screen: 'Folders' });
  await advanceTime(50);
  return services.database;
}

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(50);
}

function openMenu(rowLabel) {
  fireEvent(screen.getByRole('button', { name: rowLabel }), 'longPress');
}

function typeName(name) {
  fireEvent.changeText(screen.getByLabelText('Folder name'), name);
}

function getDisplayedNames() {
  return screen
    .getAllByLabelText(/, \d+ notes?$/)
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

function moveFolderDown(name) {
  const event = { nativeEvent: { actionName: 'moveDown' } };
  fireEvent(screen.getByLabelText(`Reorder ${name}`), 'accessibilityAction', event);
}

test('creates a folder with a name and one of 10 colours', async () => {
  const database = await openFolders([]);

  await pressControl('Create a folder');
  expect(screen.getAllByRole('radio')).toHaveLength(10);
  typeName(' Recipes ');
  await pressControl('Teal', 'radio');
  await pressControl('Create');

  expect(await listFolders(database)).toMatchObject([{ name: 'Recipes', color: 'teal' }]);
  expect(getDisplayedNames()).toEqual(['Recipes']);
});

test.each([
  ['blank', '　', 'Enter a folder name.'],
  ['51-character', 'あ'.repeat(51), 'A folder name can have up to 50 characters.'],
])('refuses a %s name with a message', async (_, name, expectedMessage) => {
  const database = await openFolders([]);

  await pressControl('Create a folder');
  typeName(name);
  await pressControl('Create');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await listFolders(database)).toEqual([]);
});

test('keeps a new folder’s name when its sheet is closed and reopened', async () => {
  await openFolders([]);
  await pressControl('Create a folder');
  typeName('Recipes');

  fireEvent(screen.getByLabelText('New folder'), 'accessibilityEscape');
  await pressControl('Create a folder');

  expect(screen.getByLabelText('Folder name')).toHaveDisplayValue('Recipes');
});

test('renames a folder', async () => {
  await openFolders(['Work']);

  openMenu('Work, 0 notes');
  await pressControl('Rename');
  typeName('Office');
  await pressControl('Save');

  expect(getDisplayedNames()).toEqual(['Office']);
});

test('changes a folder’s colour', async () => {
  const database = await openFolders(['Work']);

  openMenu('Work, 0 notes');
  await pressControl('Change colour');
  await pressControl('Pink', 'radio');

  expect(await listFolders(database)).toMatchObject([{ name: 'Work', color: 'pink' }]);
});

test('shows a pinned folder first', async () => {
  await openFolders(['Work', 'Travel']);

  openMenu('Travel, 0 notes');
  await pressControl('Pin');

  expect(getDisplayedNames()).toEqual(['Travel', 'Work']);
});

test('deletes a folder, and Undo restores it with its notes', async () => {
  const database = await openFolders(['Work']);
  const [folder] = await listFolders(database);
  await createNote(database, { folderId: folder.id, title: 'Agenda' });
  await advanceTime(50);

  openMenu('Work, 1 note');
  await pressControl('Delete folder');
  expect(screen.getByText('No folders yet')).toBeOnTheScreen();
  await pressControl('Undo');

  expect(screen.getByRole('button', { name: 'Work, 1 note' })).toBeOnTheScreen();
});

test('stores the order that a screen-reader action sets', async () => {
  const database = await openFolders(['Work', 'Travel']);

  moveFolderDown('Work');
  await advanceTime(50);

  expect(await listFolders(database)).toMatchObject([{ name: 'Travel' }, { name: 'Work' }]);
});

test('shows the new order before the database returns it', async () => {
  injectDatabaseFault(await openFolders(['Work', 'Travel']), 'blockReads');

  moveFolderDown('Work');

  expect(getDisplayedNames()).toEqual(['Travel', 'Work']);
  await advanceTime(50);
  expect(getDisplayedNames()).toEqual(['Travel', 'Work']);
});

test('reverts to the stored order with a message when the write fails', async () => {
  injectDatabaseFault(await openFolders(['Work', 'Travel']), 'failWrites');

  moveFolderDown('Work');
  await advanceTime(50);

  expect(getDisplayedNames()).toEqual(['Work', 'Travel']);
  expect(screen.getByText('That didn’t work. Please try again.')).toBeOnTheScreen();
});

test('a note that is started in a folder appears in that folder’s list', async () => {
  await openFolders(['Work']);
  await pressControl('Work, 0 notes');
  await advanceTime(50);

  await pressControl('Write a note');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Agenda');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Agenda' })).toBeOnTheScreen();
  expect(screen.getByText('1 note')).toBeOnTheScreen();
});
