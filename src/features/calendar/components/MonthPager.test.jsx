import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DayCell } from './DayCell';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';
import { saveEntryText } from '../../../shared/database/entries';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock('./DayCell', () => ({ DayCell: jest.fn(jest.requireActual('./DayCell').DayCell) }));

// November 2026 has five rows of 100 points and starts on a Sunday.
const PAGE_SIZE = { width: 374, height: 500 };

let navigation;

function getCellCenter(day) {
  return { x: 37 + ((day - 1) % 7) * 50, y: 50 + Math.floor((day - 1) / 7) * 100 };
}

// fireGestureHandler always ends the gesture, so it cannot leave the finger down.
async function emitGestureEvent(testId, callbackName, ...parameters) {
  await act(async () => getByGestureTestId(testId).handlers[callbackName](...parameters));
  await advanceTime(300);
}

async function swipeMonth(event) {
  await emitGestureEvent('monthSwipe', 'onStart');
  await emitGestureEvent('monthSwipe', 'onUpdate', event);
  await emitGestureEvent('monthSwipe', 'onEnd', event, true);
}

async function renderCalendar() {
  const services = await createTestServices();
  await saveEntryText(services.database, '2026-11-14', 'A fine sunset\nWe took the long way.');
  ({ navigation } = await renderApp(services));
  fireEvent(screen.getByTestId('monthPager'), 'layout', { nativeEvent: { layout: PAGE_SIZE } });
  await advanceTime(50);
}

describe('long-press preview', () => {
  beforeEach(async () => {
    await renderCalendar();
    selectionAsync.mockClear();
    await emitGestureEvent('datePreview', 'onStart', getCellCenter(3));
  });

  test('shows the first line of the date under the finger', async () => {
    await emitGestureEvent('datePreview', 'onUpdate', getCellCenter(14));

    expect(screen.getByTestId('datePreviewCard')).toHaveTextContent(/^Sat, Nov 14.*A fine sunset$/);
  });

  test('gives haptic feedback once for each date', async () => {
    await emitGestureEvent('datePreview', 'onUpdate', getCellCenter(4));
    await emitGestureEvent('datePreview', 'onUpdate', { ...getCellCenter(4), y: 60 });

    expect(selectionAsync).toHaveBeenCalledTimes(2);
  });

  test('does not re-render the grid while it moves', async () => {
    const renderCount = DayCell.mock.calls.length;

    for (const day of [4, 11, 14, 21]) {
      await emitGestureEvent('datePreview', 'onUpdate', getCellCenter(day));
    }

    expect(screen.getByTestId('datePreviewCard')).toHaveTextContent(/Nov 21/);
    expect(renderCount).toBeGreaterThan(0);
    expect(DayCell).toHaveBeenCalledTimes(renderCount);
  });

  test('opens the date that it is released over', async () => {
    await emitGestureEvent('datePreview', 'onEnd', getCellCenter(14), true);

    expect(navigation.getCurrentRoute().params).toEqual({ date: '2026-11-14' });
  });

  test.each([
    ['released outside the grid', { x: 100, y: -30 }, true],
    ['released over a blank cell', getCellCenter(33), true],
    ['cancelled by the system', getCellCenter(14), false],
  ])('closes and opens nothing when %s', async (_, point, isReleased) => {
    await emitGestureEvent('datePreview', 'onEnd', point, isReleased);

    expect(screen.queryByTestId('datePreviewCard')).toBeNull();
    expect(navigation.getCurrentRoute().name).toBe('Calendar');
  });
});

describe('swipe', () => {
  test.each([
    [{ translationX: -200, velocityX: 0 }, 'December 2026'],
    [{ translationX: 200, velocityX: 0 }, 'October 2026'],
    [{ translationX: -30, velocityX: -900 }, 'December 2026'],
    [{ translationX: -30, velocityX: 0 }, 'November 2026'],
  ])('of %j ends on %s', async (event, expectedMonth) => {
    await renderCalendar();

    await swipeMonth(event);

    expect(screen.getByLabelText(`${expectedMonth}, choose a month`)).toBeOnTheScreen();
  });

  test('leaves only the visible month exposed to a screen reader', async () => {
    await renderCalendar();

    await swipeMonth({ translationX: -200, velocityX: 0 });

    expect(screen.getByLabelText(/ 15, 202\d/)).toHaveAccessibleName(/December 15, 2026/);
  });

  test('stops at the last month of the almanac', async () => {
    jest.setSystemTime(new Date(2100, 11, 1));
    await renderCalendar();

    await swipeMonth({ translationX: -200, velocityX: 0 });

    expect(screen.getByLabelText('December 2100, choose a month')).toBeOnTheScreen();
  });
});
