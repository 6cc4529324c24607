import { BottomSheetModal } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Appearance, StatusBar } from 'react-native';

import { addTestReminder } from '../../../../dev/testing/reminders';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';
import { DEFAULT_SETTINGS } from '../../../shared/stores/settingsSchema';
import { getSettings, updateSettings } from '../../../shared/stores/settingsStore';
import { themes } from '../../../shared/styles/tokens';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(50);
}

describe('a change of theme', () => {
  beforeEach(async () => {
    jest.spyOn(Appearance, 'setColorScheme');
    await renderApp(services, 'Settings');
    await pressControl('radio', 'Night view');
  });

  test('restyles the status bar', () => {
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  test('sets the native colour scheme', () => {
    expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  test('restyles every sheet', () => {
    const colors = screen
      .UNSAFE_getAllByType(BottomSheetModal)
      .map(({ props }) => props.backgroundStyle.backgroundColor);

    expect(new Set(colors)).toEqual(new Set([themes.nightview.surface]));
  });

  test('restyles the keyboard', async () => {
    await pressControl('button', 'Holiday country, Japan');

    expect(screen.getByLabelText('Search countries')).toHaveProp('keyboardAppearance', 'dark');
  });
});

describe('rows', () => {
  beforeEach(() => renderApp(services, 'Settings'));

  test('sets the calendar style', async () => {
    await pressControl('button', 'Calendar style, Standard');
    await pressControl('radio', 'Ruled grid');

    expect(getSettings().calendarStyle).toBe('ruledGrid');
  });

  test('sets the week start', async () => {
    await pressControl('button', 'Week start, Sunday');
    await pressControl('radio', 'Monday');

    expect(getSettings().weekStart).toBe(1);
  });

  test('turns rokuyō off', async () => {
    await pressControl('switch', 'Show rokuyō');

    expect(getSettings().showRokuyo).toBe(false);
  });

  test('sets the holiday country from a search and returns', async () => {
    await pressControl('button', 'Holiday country, Japan');
    fireEvent.changeText(screen.getByLabelText('Search countries'), 'zeal');
    await pressControl('radio', 'New Zealand');

    expect(screen.getByRole('button', { name: 'Holiday country, New Zealand' })).toBeOnTheScreen();
  });

  test('changes the language at once', async () => {
    await pressControl('button', 'Language, Device language');
    await pressControl('radio', '日本語');

    expect(screen.getByRole('button', { name: '祝日の国・地域, 日本' })).toBeOnTheScreen();
  });

  test('reports a setting that could not be stored', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('ENOSPC'));

    await pressControl('radio', 'Forest');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });
});

test('offers the permission prompt for restored reminders', async () => {
  services.notifier.store.setState({ permission: 'undetermined' });
  const { id } = await addTestReminder(services.database);
  await renderApp(services, 'Settings');

  await pressControl('button', 'Turn on');
  await advanceTime(50);

  expect(await services.notifier.listPendingIds()).toEqual([id]);
});

describe('button layout', () => {
  beforeEach(() => renderApp(services, 'ButtonLayout'));

  test.each([
    ['Home', ['Today', 'Search', 'Media', 'Trash']],
    ['Editor', ['Camera', 'Photo library', 'Draw', 'Reminder', 'Delete']],
  ])('refuses to hide the last %s button', async (_, labels) => {
    for (const label of labels) await pressControl('switch', `Show ${label}`);

    expect(screen.getByText('At least one button must stay visible.')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: `Show ${labels.at(-1)}` })).toBeChecked();
  });

  test('reorders with a screen-reader action and keeps the visibility', async () => {
    await pressControl('switch', 'Show Today');

    fireEvent(screen.getByLabelText('Reorder Today'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await advanceTime(50);

    expect(getSettings().homeButtons.slice(0, 2)).toEqual([
      { id: 'search', visible: true },
      { id: 'today', visible: false },
    ]);
  });

  test('resets to the default', async () => {
    await act(() => updateSettings({ editorButtons: [{ id: 'draw', visible: false }] }));

    await pressControl('button', 'Reset to default');

    expect(getSettings().editorButtons).toEqual(DEFAULT_SETTINGS.editorButtons);
  });

  test('undoes a reset', async () => {
    await pressControl('switch', 'Show Draw');
    await pressControl('button', 'Reset to default');

    await pressControl('button', 'Undo');

    expect(screen.getByRole('switch', { name: 'Show Draw' })).not.toBeChecked();
  });
});

describe('About', () => {
  beforeEach(() => renderApp(services, 'About'));

  test('shows the version', () => {
    expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
  });

  test('opens the licence text of a library', async () => {
    await pressControl('button', 'Open-source licences');
    await pressControl('button', 'axios, MIT');

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
