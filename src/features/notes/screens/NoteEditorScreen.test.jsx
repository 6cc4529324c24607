import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { injectDatabaseFault } from '../../../../dev/lib/databaseFaults';
import { advanceTime, renderApp, setAppState } from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';
import { createFolder } from '../../../shared/database/folders';
import { getNote, saveNote } from '../../../shared/database/notes';
import { updateSettings } from '../../../shared/stores/settingsStore';

/** Opens a stored note with `fields`, or a new note if there are none. */
async function openEditor(fields, serviceOverrides) {
  const services = await createTestServices(serviceOverrides);
  const { database } = services;
  const noteId = database.createId();
  const note = fields && (await saveNote(database, { id: noteId, ...fields }));
  const folder = await createFolder(database, { name: 'Travel' });
  const { navigation } = await renderApp(services, 'NoteEditor', { noteId });
  await advanceTime(50);
  return { database, navigation, note, folder, getStoredNote: () => getNote(database, noteId) };
}

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(50);
}

function typeBody(html) {
  fireEvent.changeText(screen.getByLabelText('Note text'), html);
}

function typeTitle(title) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
}

test('saves the title and the body 1 s after the last change', async () => {
  const { getStoredNote } = await openEditor();

  typeTitle('Trip');
  typeBody('<p>Kyoto</p>');

  await advanceTime(900);
  expect(await getStoredNote()).toBeNull();
  await advanceTime(200);
  expect(await getStoredNote()).toMatchObject({ title: 'Trip', bodyHtml: '<p>Kyoto</p>' });
});

test('keeps a keystroke that is still crossing the bridge when Back is pressed', async () => {
  const { navigation, getStoredNote } = await openEditor();

  typeBody('<p>K</p>');
  await pressControl('Back');

  expect(navigation.getCurrentRoute().name).toBe('Calendar');
  expect(await getStoredNote()).toMatchObject({ bodyHtml: '<p>K</p>' });
});

test('saves without delay a keystroke that arrives in the background', async () => {
  const { getStoredNote } = await openEditor();

  typeBody('<p>K</p>');
  await setAppState('background');
  await advanceTime(50);

  expect(await getStoredNote()).toMatchObject({ bodyHtml: '<p>K</p>' });
});

test('asks before leaving when the last keystroke cannot be saved', async () => {
  const { database, navigation } = await openEditor();
  injectDatabaseFault(database, 'failWrites');

  typeBody('<p>K</p>');
  await pressControl('Back');

  expect(screen.getByText('Your latest changes aren’t saved')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('NoteEditor');
});

test('does not keep a new note that is left empty', async () => {
  const { getStoredNote } = await openEditor();
  typeBody('<p>K</p>');
  await advanceTime(1100);

  typeBody('<p> </p>');
  await pressControl('Back');

  expect(await getStoredNote()).toBeNull();
});

test('leaves the record unchanged when the note is only opened', async () => {
  const { note, getStoredNote } = await openEditor({ title: 'Trip', bodyHtml: '<p>Kyoto</p>' });

  await advanceTime(2000);
  await pressControl('Back');

  expect(await getStoredNote()).toEqual(note);
});

test('keeps the stored body when the page never loads', async () => {
  const { getStoredNote } = await openEditor({ bodyHtml: '<p>Kyoto</p>' }, { WebView: () => null });

  typeTitle('Trip');
  await pressControl('Back');

  expect(await getStoredNote()).toMatchObject({ title: 'Trip', bodyHtml: '<p>Kyoto</p>' });
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'loads the latest body into a new page after %s',
  async (eventName) => {
    await openEditor({ bodyHtml: '<p>Kyoto</p>' });
    typeBody('<p>Kyoto and Nara</p>');
    await advanceTime(50);

    fireEvent(screen.getByTestId('webView'), eventName);
    expect(screen.queryByLabelText('Note text')).toBeNull();
    await advanceTime(50);

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('<p>Kyoto and Nara</p>');
  },
);

test('refuses every navigation except the inline page', async () => {
  await openEditor();
  const { originWhitelist, onShouldStartLoadWithRequest } = screen.getByTestId('webView').props;
  const urls = ['about:blank', 'https://example.invalid/', 'file:///photo.jpg', 'data:text/html,'];

  expect(urls.filter((url) => onShouldStartLoadWithRequest({ url }))).toEqual(['about:blank']);
  expect(originWhitelist).toEqual(['*']);
});

test('shows a message for a title of 201 characters and still saves the body', async () => {
  const { getStoredNote } = await openEditor({ title: 'Trip' });

  typeTitle('あ'.repeat(201));
  expect(screen.getByText('A title can have up to 200 characters.')).toBeOnTheScreen();
  typeBody('<p>Kyoto</p>');
  await advanceTime(1100);

  expect(await getStoredNote()).toMatchObject({ title: 'Trip', bodyHtml: '<p>Kyoto</p>' });
});

test('saves a title of 200 emoji', async () => {
  const { getStoredNote } = await openEditor();

  typeTitle('🌸'.repeat(200));
  await advanceTime(1100);

  expect(screen.queryByText('A title can have up to 200 characters.')).toBeNull();
  expect(await getStoredNote()).toMatchObject({ title: '🌸'.repeat(200) });
});

test('creates a new note in the folder that was picked while it was empty', async () => {
  const { folder, getStoredNote } = await openEditor();

  await pressControl('Move to folder, No folder');
  await pressControl('Travel', 'radio');
  typeBody('<p>Kyoto</p>');
  await advanceTime(1100);

  expect(await getStoredNote()).toMatchObject({ folderId: folder.id });
});

test('moves a new note whose first save is still pending', async () => {
  const { folder, getStoredNote } = await openEditor();

  typeTitle('Trip');
  await pressControl('Move to folder, No folder');
  await pressControl('Travel', 'radio');
  await advanceTime(1100);

  expect(await getStoredNote()).toMatchObject({ title: 'Trip', folderId: folder.id });
});

test('Delete trashes the note with its last keystroke, and Undo restores it', async () => {
  const { getStoredNote } = await openEditor({ title: 'Trip' });

  typeBody('<p>K</p>');
  await pressControl('Delete');
  expect(await getStoredNote()).toMatchObject({ deletedAt: expect.any(String) });
  await pressControl('Undo');

  expect(await getStoredNote()).toMatchObject({ bodyHtml: '<p>K</p>', deletedAt: null });
});

test('Delete closes a note whose title was refused, without a question', async () => {
  const { navigation } = await openEditor({ title: 'Trip' });
  typeTitle('あ'.repeat(201));
  await advanceTime(1100);

  await pressControl('Delete');

  expect(navigation.getCurrentRoute().name).toBe('Calendar');
});

test('Delete closes an empty new note without offering Undo', async () => {
  const { navigation } = await openEditor();

  await pressControl('Delete');

  expect(navigation.getCurrentRoute().name).toBe('Calendar');
  expect(screen.queryByText('Moved to Trash')).toBeNull();
});

test('orders the toolbar by the button layout and puts hidden buttons in the menu', async () => {
  const editorButtons = ['draw', 'reminder', 'camera', 'delete', 'library'].map((id) => ({
    id,
    visible: id !== 'camera',
  }));
  await updateSettings({ editorButtons });
  await openEditor();

  const buttons = screen.getAllByLabelText(/^(Format|Draw|Reminder|Camera|Delete|Photo library)$/);
  expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Format',
    'Draw',
    'Delete',
    'Photo library',
  ]);
  await pressControl('More');
  expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen();
});

test('scrolls the caret above the keyboard', async () => {
  const selectOpenKeyboard = (selector) => selector({ isVisible: true, height: 300 });
  await useKeyboardState.withImplementation(selectOpenKeyboard, async () => {
    await openEditor({ title: 'Trip' });
    const webView = screen.getByTestId('webView');
    fireEvent(webView, 'layout', { nativeEvent: { layout: { height: 700 } } });

    const payload = { height: 900, caret: { top: 580, bottom: 600 } };
    const data = JSON.stringify({ type: 'layoutChanged', payload });
    fireEvent(webView, 'message', { nativeEvent: { data } });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 224, animated: false });
  });
});
