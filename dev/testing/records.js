/** Returns a drawing of one stroke. */
export function createTestDrawing({ color = '#282422', points = [[10, 20, 0]] } = {}) {
  return { strokes: [{ color, width: 4, points }], width: 350, height: 200 };
}
