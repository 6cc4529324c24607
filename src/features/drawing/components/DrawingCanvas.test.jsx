import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Path } from 'react-native-svg';

import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';
import { getDrawing, saveDrawing } from '../../../shared/database/drawings';
import { getEntry } from '../../../shared/database/entries';
import { MAX_DRAWING_POINT_COUNT } from '../../../shared/lib/limits';
import { usePenStore } from '../lib/penStore';

const OWNER = { type: 'entry', date: '2026-11-17' };

function createDot(x, y, color = '#2F6FC4') {
  return { color, width: 3, points: [[x, y, 0]] };
}

function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
}

function layOutViewport(size) {
  fireEvent(screen.getByRole('img', { name: 'Handwriting canvas' }), 'layout', {
    nativeEvent: { layout: { width: size, height: size } },
  });
}

/** Opens Day Entry in drawing mode, with a square viewport of `viewportSize` points. */
async function openCanvas({ strokes, viewportSize = 350 } = {}) {
  const services = await createTestServices();
  const { database } = services;
  if (strokes) await saveDrawing(database, OWNER, { strokes, width: 350, height: 700 });
  const { navigation } = await renderApp(services, 'DayEntry', { date: OWNER.date });
  pressControl('button', 'Draw');
  layOutViewport(viewportSize);
  await advanceTime(50);

  async function readSavedStrokes() {
    await advanceTime(1100);
    return (await getDrawing(database, OWNER))?.strokes ?? [];
  }

  return { database, navigation, readSavedStrokes };
}

async function emitTouches(phase, ...positions) {
  const touches = positions.map(([x, y], id) => ({ id, x, y }));
  await advanceTime(10);
  await act(async () =>
    getByGestureTestId('drawing').handlers[`onTouches${phase}`]({
      allTouches: touches,
      changedTouches: touches,
    }),
  );
}

async function drawStroke(startPosition, ...positions) {
  await emitTouches('Down', startPosition);
  for (const position of positions) await emitTouches('Move', position);
  await emitTouches('Up', positions.at(-1) ?? startPosition);
}

/** Returns the colour of each path that renders during `operation`. */
async function recordRenderedColors(operation) {
  const renderSpy = jest.spyOn(Path.prototype, 'render');
  await operation();
  const colors = renderSpy.mock.contexts.map((path) => path.props.stroke);
  renderSpy.mockRestore();
  return colors;
}

beforeEach(() => usePenStore.setState(usePenStore.getInitialState()));

test('saves rounded logical coordinates with times relative to the stroke', async () => {
  const { readSavedStrokes } = await openCanvas({ viewportSize: 280 });

  await drawStroke([8.03, 16], [40.11, 80]);

  expect(await readSavedStrokes()).toEqual([
    {
      color: '#282422',
      width: 3,
      points: [
        [10, 20, 0],
        [50.1, 100, 10],
      ],
    },
  ]);
});

test('makes a dot from a tap', async () => {
  const { readSavedStrokes } = await openCanvas();

  await drawStroke([30, 40]);

  expect(await readSavedStrokes()).toEqual([createDot(30, 40, '#282422')]);
});

test('keeps points inside the canvas when the finger leaves it', async () => {
  const { readSavedStrokes } = await openCanvas();

  await drawStroke([300, 40], [420, -30]);

  const [stroke] = await readSavedStrokes();
  expect(stroke.points.at(-1)).toEqual([350, 0, 10]);
});

test('draws in the selected colour and width', async () => {
  const { readSavedStrokes } = await openCanvas();
  pressControl('radio', 'Red');
  fireEvent(screen.getByLabelText('Pen width'), 'valueChange', 12);

  await drawStroke([30, 40]);

  expect(await readSavedStrokes()).toMatchObject([{ color: '#D93A3A', width: 12 }]);
});

test.each(['Pen', 'Eraser'])('cancels the %s gesture on a second finger', async (toolName) => {
  const strokes = [createDot(60, 60)];
  const { readSavedStrokes } = await openCanvas({ strokes });
  pressControl('radio', toolName);

  await emitTouches('Down', [60, 60]);
  await emitTouches('Down', [60, 60], [200, 60]);
  await emitTouches('Up', [200, 60]);
  await emitTouches('Move', [62, 62]);
  await emitTouches('Up', [62, 62]);

  expect(await readSavedStrokes()).toEqual(strokes);
});

test('discards a stroke whose touch the system cancels', async () => {
  const { readSavedStrokes } = await openCanvas();

  await emitTouches('Down', [60, 60]);
  await emitTouches('Cancelled', [60, 60]);
  await drawStroke([30, 40]);

  expect(await readSavedStrokes()).toEqual([createDot(30, 40, '#282422')]);
});

test('keeps the strokes under the eraser when drawing mode ends during its gesture', async () => {
  const strokes = [createDot(60, 60)];
  const { readSavedStrokes } = await openCanvas({ strokes });
  pressControl('radio', 'Eraser');
  await emitTouches('Down', [60, 60]);

  pressControl('button', 'Done');
  pressControl('button', 'Draw');
  pressControl('radio', 'Eraser');
  await drawStroke([200, 200]);

  expect(await readSavedStrokes()).toEqual(strokes);
});

test('scrolls with two fingers', async () => {
  const { readSavedStrokes } = await openCanvas({ strokes: [createDot(60, 680)] });

  await emitTouches('Down', [100, 300], [200, 300]);
  await emitTouches('Move', [100, 180], [200, 180]);
  await emitTouches('Up', [100, 180], [200, 180]);
  await drawStroke([30, 40]);

  expect((await readSavedStrokes()).at(-1).points).toEqual([[30, 160, 0]]);
});

test('centres a tall drawing on the position that was tapped', async () => {
  const { readSavedStrokes } = await openCanvas({ strokes: [createDot(60, 680)] });
  pressControl('button', 'Done');

  fireEvent.press(screen.getByRole('button', { name: 'Edit handwriting' }), {
    nativeEvent: { locationY: 500 },
  });
  layOutViewport(350);
  await drawStroke([30, 175]);

  expect((await readSavedStrokes()).at(-1).points).toEqual([[30, 500, 0]]);
});

test('draws below the first viewport after the canvas is extended', async () => {
  const { readSavedStrokes } = await openCanvas();

  pressControl('button', 'Add space');
  await drawStroke([30, 340]);

  expect(await readSavedStrokes()).toMatchObject([{ points: [[30, 520, 0]] }]);
});

test('deletes the entry when its only stroke is erased', async () => {
  const { database } = await openCanvas({ strokes: [createDot(60, 60)] });
  pressControl('radio', 'Eraser');

  await drawStroke([62, 62]);
  await advanceTime(1100);

  expect(await getEntry(database, OWNER.date)).toBeNull();
});

test('shows a message and keeps the drawing at the point limit', async () => {
  const points = Array(MAX_DRAWING_POINT_COUNT).fill([10, 690, 0]);
  const { readSavedStrokes } = await openCanvas({ strokes: [{ ...createDot(0, 0), points }] });

  await drawStroke([30, 40]);

  expect(screen.getByText('That’s more handwriting than one page can hold.')).toBeOnTheScreen();
  expect(await readSavedStrokes()).toHaveLength(1);
});

test('re-renders only the active stroke while the finger moves', async () => {
  await openCanvas({ strokes: [createDot(60, 60), createDot(60, 260)] });
  pressControl('radio', 'Red');
  await emitTouches('Down', [30, 40]);

  const colors = await recordRenderedColors(() => emitTouches('Move', [50, 60]));

  expect(colors).toEqual(['#D93A3A']);
});

test('re-renders only the tiles that a finished stroke overlaps', async () => {
  await openCanvas({ strokes: [createDot(60, 60, '#2F6FC4'), createDot(60, 260, '#3E9450')] });

  const colors = await recordRenderedColors(() => drawStroke([30, 40]));

  expect(colors).toContain('#2F6FC4');
  expect(colors).not.toContain('#3E9450');
});

test('disables the back swipe until drawing mode ends', async () => {
  const { navigation } = await openCanvas();
  expect(navigation.getCurrentOptions().gestureEnabled).toBe(false);

  pressControl('button', 'Done');
  await advanceTime(50);

  expect(navigation.getCurrentOptions().gestureEnabled).toBe(true);
});

test('starts drawing mode only after the keyboard has hidden', async () => {
  await renderApp(await createTestServices(), 'DayEntry', { date: OWNER.date });
  KeyboardController.isVisible.mockReturnValueOnce(true);
  KeyboardController.dismiss.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(resolve, 250)),
  );
  pressControl('button', 'Draw');

  await advanceTime(200);
  expect(screen.queryByLabelText('Handwriting canvas')).toBeNull();

  await advanceTime(100);
  expect(screen.getByLabelText('Handwriting canvas')).toBeOnTheScreen();
});
