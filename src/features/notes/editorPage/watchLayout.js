import { sendMessage } from './sendMessage';

function getCaret({ view, state }) {
  if (!view.hasFocus() || !state.selection.empty) return null;
  const { top, bottom } = view.coordsAtPos(state.selection.head);
  return { top: top + window.scrollY, bottom: bottom + window.scrollY };
}

/** Reports the page's height and caret. The app sizes the WebView and does all the scrolling. */
export function watchLayout(editor) {
  let frameRequest;

  function reportLayout() {
    const height = Math.ceil(document.body.getBoundingClientRect().height);
    sendMessage('layoutChanged', { height, caret: getCaret(editor) });
  }

  // By the next frame, ProseMirror has read the new selection from the DOM.
  function scheduleReport() {
    cancelAnimationFrame(frameRequest);
    frameRequest = requestAnimationFrame(reportLayout);
  }

  new ResizeObserver(reportLayout).observe(document.body);
  document.addEventListener('selectionchange', scheduleReport);
  editor.on('update', scheduleReport);
  editor.on('blur', scheduleReport);
  reportLayout();
}
