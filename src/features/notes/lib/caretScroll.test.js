import { getCaretScrollOffset } from './caretScroll';

test.each([
  ['stays when the caret is in view', 600, 500],
  ['scrolls down to a caret below the visible area', 900, 644],
  ['scrolls up to a caret above the visible area', 200, 176],
  ['does not scroll past the top', 10, 0],
])('%s', (_, caretTop, expectedOffset) => {
  const layout = { caretTop, caretBottom: caretTop + 20, offset: 500, visibleHeight: 300 };

  expect(getCaretScrollOffset(layout)).toBe(expectedOffset);
});
