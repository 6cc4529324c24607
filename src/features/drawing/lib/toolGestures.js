import { getDistance, roundCoordinate } from './strokeGeometry';

// Closer samples are touch sensor noise.
const MIN_POINT_DISTANCE = 1.5;

// Each function starts a gesture at `startPosition`, an [x, y] in logical canvas units, and returns
// `{addPosition, commitGesture, cancelGesture}`. `onPreview` receives what to show under the finger.

export function startPenGesture({ store, pen, startPosition, onPreview }) {
  const startTime = performance.now();
  let points = [[...startPosition.map(roundCoordinate), 0]];
  onPreview({ stroke: { ...pen, points } });

  return {
    addPosition(position) {
      if (getDistance(points.at(-1), position) < MIN_POINT_DISTANCE) return;
      const time = Math.round(performance.now() - startTime);
      points = [...points, [...position.map(roundCoordinate), time]];
      onPreview({ stroke: { ...pen, points } });
    },
    commitGesture: () => store.getState().addStroke({ ...pen, points }),
    cancelGesture() {},
  };
}

export function startEraserGesture({ store, startPosition, onPreview }) {
  const { eraseAlongSegment, commitErasure, cancelErasure } = store.getState();
  let previousPosition = startPosition;

  function addPosition(position) {
    eraseAlongSegment([previousPosition, position]);
    previousPosition = position;
    onPreview({ eraserPosition: position });
  }

  addPosition(startPosition);
  return { addPosition, commitGesture: commitErasure, cancelGesture: cancelErasure };
}
