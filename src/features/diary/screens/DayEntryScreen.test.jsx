import { act, fireEvent, screen } from '@testing-library/react-native';

import { injectDatabaseFault } from '../../../../dev/lib/databaseFaults';
import { pressButton } from '../../../../dev/testing/pressButton';
import { advanceTime, renderApp, setAppState } from '../../../../dev/testing/renderApp';
import { addTestPhoto } from '../../../../dev/testing/storageServices';
import { createTestServices } from '../../../../dev/testing/testServices';
import { saveDrawing } from '../../../shared/database/drawings';
import { getEntry, saveEntryText } from '../../../shared/database/entries';
import { findRecords } from '../../../shared/database/records';
import { updateSettings } from '../../../shared/stores/settingsStore';
import { selectPhotos } from '../../photos/lib/photoImport';

const DATE = '2026-11-03';
const NEXT_DATE = '2026-11-04';
const OWNER = { type: 'entry', date: DATE };
let services;
let navigation;

beforeEach(async () => {
  services = await createTestServices();
});

async function openEditor(storedText) {
  if (storedText) await saveEntryText(services.database, DATE, storedText);
  ({ navigation } = await renderApp(services, 'DayEntry', { date: DATE }));
  await advanceTime(50);
}

async function navigateToDate(date) {
  await act(async () => navigation.navigate('DayEntry', { date }, { pop: true }));
  await advanceTime(50);
}

function getTextInput() {
  return screen.getByLabelText('Diary text');
}

function typeText(text) {
  fireEvent.changeText(getTextInput(), text);
}

async function getStoredText(date = DATE) {
  return (await getEntry(services.database, date))?.text;
}

function getRouteNames() {
  return navigation.getRootState().routes.map(({ name }) => name);
}

describe('autosave', () => {
  test('saves one second after the last change', async () => {
    await openEditor();
    typeText('Park walk');

    await advanceTime(999);
    expect(await getStoredText()).toBeUndefined();
    await advanceTime(1);
    expect(await getStoredText()).toBe('Park walk');
  });

  test('does not replace the text input after its own save', async () => {
    await openEditor('Park');
    const input = getTextInput();

    typeText('Park walk');
    await advanceTime(2000);

    expect(input).toBeOnTheScreen();
  });

  test('saves on leaving', async () => {
    await openEditor();
    typeText('Park walk');

    await pressButton('Back');

    expect(await getStoredText()).toBe('Park walk');
    expect(getRouteNames()).toEqual(['Home']);
  });

  test('saves on going to the background', async () => {
    await openEditor();
    typeText('Park walk');

    await setAppState('background');

    expect(await getStoredText()).toBe('Park walk');
  });

  test('hard-deletes an entry that becomes empty', async () => {
    await openEditor('Park walk');

    typeText('');
    await advanceTime(1000);

    expect(await findRecords(services.database, 'entry', 'TRUE')).toEqual([]);
  });

  test('shows a failed save and retries it', async () => {
    await openEditor();
    const removeFault = injectDatabaseFault(services.database, 'failWrites');
    typeText('Park walk');
    await advanceTime(1000);
    expect(screen.getByText('Not saved. Try again')).toBeOnTheScreen();

    removeFault();
    await advanceTime(5000);

    expect(await getStoredText()).toBe('Park walk');
  });
});

describe('deletion', () => {
  test('Undo brings back the entry with its last keystrokes', async () => {
    await openEditor('Park');
    typeText('Park walk');

    await pressButton('Delete');
    await advanceTime(2000);
    expect(await getStoredText()).toBeUndefined();
    await pressButton('Undo');

    expect(await getStoredText()).toBe('Park walk');
  });

  test('says so when the date has no entry', async () => {
    await openEditor();

    await pressButton('Delete');

    expect(screen.getByText('Nothing is written on this day yet.')).toBeOnTheScreen();
  });

  test('is refused while photos are being added', async () => {
    services.photoPicker.pickPhotos = () => new Promise(() => {});
    await openEditor('Park walk');
    await pressButton('Photo library');

    await pressButton('Delete');

    expect(screen.getByText(/Photos are still being added/)).toBeOnTheScreen();
    expect(await getStoredText()).toBe('Park walk');
  });
});

describe('an external change', () => {
  test('Undo into the open date shows both the unsaved and the restored text', async () => {
    await openEditor('Deleted text');
    await pressButton('Delete');
    await navigateToDate(DATE);
    typeText('New text');

    await pressButton('Undo');
    await advanceTime(2000);

    expect(getTextInput()).toHaveDisplayValue('New text\n\nDeleted text');
    expect(await getStoredText()).toBe('New text\n\nDeleted text');
  });

  test('Undo into the open date shows the restored drawing', async () => {
    const strokes = [{ color: '#282422', width: 3, points: [[10, 10, 0]] }];
    await saveDrawing(services.database, OWNER, { strokes, width: 350, height: 200 });
    await openEditor();
    await pressButton('Delete');
    await navigateToDate(DATE);
    expect(screen.queryByLabelText('Edit handwriting')).toBeNull();

    await pressButton('Undo');

    expect(screen.getByLabelText('Edit handwriting')).toBeOnTheScreen();
  });

  test('opening another date keeps each date’s text apart', async () => {
    await openEditor();
    typeText('First day');

    await navigateToDate(NEXT_DATE);
    typeText('Second day');
    await navigateToDate(DATE);

    expect(await getStoredText()).toBe('First day');
    expect(await getStoredText(NEXT_DATE)).toBe('Second day');
    expect(getRouteNames()).toEqual(['Home', 'DayEntry']);
  });

  test('"Open day" returns to the editor that is already open', async () => {
    await addTestPhoto(services, OWNER);
    await openEditor();
    const input = getTextInput();
    await pressButton('Photo 1 of 1');
    await advanceTime(50);

    await pressButton('Open day');

    expect(getRouteNames()).toEqual(['Home', 'DayEntry']);
    expect(input).toBeOnTheScreen();
  });
});

describe('moving', () => {
  async function moveToNextDate() {
    await pressButton('More');
    await pressButton('Move to another date');
    fireEvent(screen.getByLabelText('Day'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await pressButton('Move');
    await advanceTime(2000);
  }

  test('takes unsaved text along and shows the new date', async () => {
    await openEditor('Park');
    typeText('Park walk');

    await moveToNextDate();

    expect(await getStoredText()).toBeUndefined();
    expect(screen.getByRole('heading', { name: 'November 4' })).toBeOnTheScreen();
    expect(getTextInput()).toHaveDisplayValue('Park walk');
    expect(getRouteNames()).toEqual(['Home', 'DayEntry']);
  });

  test('is refused for a date that has an entry', async () => {
    await saveEntryText(services.database, NEXT_DATE, 'Zoo');
    await openEditor('Park walk');

    await moveToNextDate();

    expect(screen.getByText('That day already has an entry.')).toBeOnTheScreen();
    expect([await getStoredText(), await getStoredText(NEXT_DATE)]).toEqual(['Park walk', 'Zoo']);
  });
});

describe('photos', () => {
  test.each(['Camera', 'Photo library'])('a denied %s offers the settings', async (label) => {
    services.photoPicker.permissions = { camera: 'denied', library: 'denied' };
    await openEditor();

    await pressButton(label);
    await pressButton('Open settings');

    expect(services.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('cancelling the camera creates no entry', async () => {
    await openEditor();

    await pressButton('Camera');

    expect(await getEntry(services.database, DATE)).toBeNull();
  });

  test('a launch after Android killed the app opens the entry with its photo', async () => {
    await selectPhotos(services, OWNER, 'camera');
    services.photoPicker.pendingUris = ['picked://1'];

    await renderApp(services);

    expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'November 3' })).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('a button hidden from the toolbar works from the overflow menu', async () => {
    await updateSettings({ editorButtons: [{ id: 'camera', visible: false }] });
    services.photoPicker.selectedUris = ['picked://1'];
    await openEditor();
    expect(screen.queryByLabelText('Camera')).toBeNull();

    await pressButton('More');
    await pressButton('Camera');

    expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  test('the rokuyō chip follows its switch', async () => {
    await openEditor();
    expect(screen.getByText('Tomobiki')).toBeOnTheScreen();

    await act(() => updateSettings({ showRokuyo: false }));

    expect(screen.queryByText('Tomobiki')).toBeNull();
  });
});
