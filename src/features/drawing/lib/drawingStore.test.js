import { Buffer } from 'node:buffer';

import { createDrawingStore, MAX_CANVAS_HEIGHT } from './drawingStore';
import { createTestDatabase } from '../../../../dev/testing/database';
import { getDrawing, saveDrawing } from '../../../shared/database/drawings';
import { serializeRecord } from '../../../shared/database/serializer';
import { MAX_DRAWING_POINT_COUNT, MAX_DRAWING_STROKE_COUNT } from '../../../shared/lib/limits';

function createLine(y) {
  return {
    color: '#282422',
    width: 4,
    points: [
      [20, y, 0],
      [300, y, 16],
    ],
  };
}

function createStroke(pointCount, point = [1, 1, 0]) {
  return { color: '#282422', width: 12, points: Array(pointCount).fill(point) };
}

function createStateGetter(strokes) {
  return createDrawingStore({ strokes, width: 350, height: 200 }).getState;
}

test('undoes and redoes a stroke', () => {
  const getState = createStateGetter([createLine(10)]);
  getState().addStroke(createLine(50));

  getState().undoChange();
  expect(getState().drawing.strokes).toEqual([createLine(10)]);

  getState().redoChange();
  expect(getState().drawing.strokes).toEqual([createLine(10), createLine(50)]);
});

test('keeps the saved strokes when there is nothing to undo', () => {
  const getState = createStateGetter([createLine(10)]);

  getState().undoChange();

  expect(getState().drawing.strokes).toEqual([createLine(10)]);
});

test('clears the redo stack on a new stroke', () => {
  const getState = createStateGetter([]);
  getState().addStroke(createLine(10));
  getState().undoChange();

  getState().addStroke(createLine(50));

  expect(getState().redoStack).toEqual([]);
});

test('erases a stroke that a fast swipe crosses between two samples', () => {
  const getState = createStateGetter([createLine(50), createLine(150)]);

  getState().eraseAlongSegment([
    [100, 0],
    [100, 100],
  ]);
  getState().commitErasure();

  expect(getState().drawing.strokes).toEqual([createLine(150)]);
});

test('keeps a stroke when the eraser is inside its bounding box but off its ink', () => {
  const diagonal = {
    color: '#282422',
    width: 4,
    points: [
      [0, 0, 0],
      [100, 100, 16],
    ],
  };
  const getState = createStateGetter([diagonal]);

  getState().eraseAlongSegment([
    [90, 10],
    [80, 10],
  ]);
  getState().commitErasure();

  expect(getState()).toMatchObject({ drawing: { strokes: [diagonal] }, undoStack: [] });
});

test('undoes a whole eraser gesture in one step', () => {
  const strokes = [createLine(50), createLine(100), createLine(150)];
  const getState = createStateGetter(strokes);
  getState().eraseAlongSegment([
    [100, 50],
    [100, 50],
  ]);
  getState().eraseAlongSegment([
    [100, 50],
    [100, 100],
  ]);
  getState().commitErasure();

  getState().undoChange();

  expect(getState().drawing.strokes).toEqual(strokes);
});

test('sets the height of the drawing from its lowest ink', () => {
  const getState = createStateGetter([]);

  getState().addStroke(createLine(500));

  expect(getState().drawing.height).toBe(522);
});

test('extends the canvas past the viewport without changing the drawing', () => {
  const getState = createStateGetter([createLine(10)]);
  const { drawing } = getState();

  getState().extendCanvas(500);

  expect(getState().canvasHeight).toBe(680);
  expect(getState().drawing).toBe(drawing);
});

test('refuses to extend the canvas past its maximum height', () => {
  const getState = createStateGetter([]);
  getState().extendCanvas(MAX_CANVAS_HEIGHT - 1);

  expect(() => getState().extendCanvas(500)).toThrow('canvas_too_tall');
  expect(getState().canvasHeight).toBe(MAX_CANVAS_HEIGHT);
});

test.each([
  ['point', [createStroke(MAX_DRAWING_POINT_COUNT - 1)]],
  ['stroke', Array(MAX_DRAWING_STROKE_COUNT).fill(createStroke(1))],
])('refuses a stroke past the %s limit and keeps the drawing', (_, strokes) => {
  const getState = createStateGetter(strokes);

  expect(() => getState().addStroke(createLine(10))).toThrow('drawing_too_large');
  expect(getState().drawing.strokes).toBe(strokes);
});

test('serializes a drawing at both limits to less than 4 MiB', async () => {
  const database = await createTestDatabase();
  const owner = { type: 'entry', date: '2026-11-17' };
  // The y of twenty merged canvases of maximum height, and the time of an hour-long stroke.
  const longestPoint = [349.9, 99_999.9, 3_600_000];
  const strokes = Array(MAX_DRAWING_STROKE_COUNT - 1).fill(createStroke(1, longestPoint));
  strokes.push(createStroke(MAX_DRAWING_POINT_COUNT - strokes.length, longestPoint));
  await saveDrawing(database, owner, { strokes, width: 350, height: 100_000 });

  const item = serializeRecord('drawing', await getDrawing(database, owner));

  expect(Buffer.byteLength(JSON.stringify(item))).toBeLessThan(4 * 2 ** 20);
});
