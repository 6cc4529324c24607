const CARET_MARGIN = 24;

/** Returns the scroll offset nearest to `offset` that shows the caret, with a margin around it. */
export function getCaretScrollOffset({ caretTop, caretBottom, offset, visibleHeight }) {
  const minOffset = caretBottom + CARET_MARGIN - visibleHeight;
  const maxOffset = caretTop - CARET_MARGIN;
  return Math.max(0, minOffset, Math.min(offset, maxOffset));
}
