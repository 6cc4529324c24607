// The entry point of the page inside the editor's WebView. `npm run generate` bundles this
// directory, and lib/editorBridge.js is the app's side of these messages.
import { createEditor, serializeBody } from './createEditor';
import { applyFormat, getFormatState } from './formats';
import { createPhotoChangeHandler } from './photoChanges';
import { setPhotoSource } from './photoNode';
import { sendMessage } from './sendMessage';
import { watchLayout } from './watchLayout';
import { createSerialQueue } from '../../../shared/lib/serialQueue';

function applyAppearance({ colors, colorScheme, fontScale, language }) {
  const root = document.documentElement;
  for (const [name, color] of Object.entries(colors)) root.style.setProperty(`--${name}`, color);
  root.style.setProperty('--fontScale', fontScale);
  root.style.colorScheme = colorScheme;
  root.lang = language;
}

/** Resolves once no IME composition is in progress. A document change would interrupt one. */
async function waitForCompositionEnd({ view }) {
  while (view.composing) await new Promise((resolve) => requestAnimationFrame(resolve));
}

/** Creates the editor. Returns the handlers of the messages that need it. */
function startEditor({ html, revision: initialRevision, labels }) {
  const editor = createEditor(document.getElementById('editor'), html, labels);
  const applyPhotoChange = createPhotoChangeHandler(editor);
  let revision = initialRevision;
  let reportedBody = { html: serializeBody(editor), revision };
  let reportedFormatState;

  // Tiptap also emits an update when it adds its trailing paragraph, which is not an edit.
  function reportBody() {
    const body = { html: serializeBody(editor), revision };
    if (body.html === reportedBody.html && body.revision === reportedBody.revision) return;
    reportedBody = body;
    sendMessage('bodyChanged', body);
  }

  function reportFormatState() {
    const formatState = getFormatState(editor);
    if (JSON.stringify(formatState) === JSON.stringify(reportedFormatState)) return;
    reportedFormatState = formatState;
    sendMessage('formatStateChanged', formatState);
  }

  editor.on('update', reportBody);
  editor.on('transaction', reportFormatState);
  watchLayout(editor);

  const enqueueTask = createSerialQueue();
  return {
    applyFormat: ({ name }) => applyFormat(editor, name),
    setPhotoSource,
    focus: () => editor.commands.focus('end'),
    blur({ requestId }) {
      editor.view.dom.blur();
      window.getSelection().removeAllRanges();
      sendMessage('blurred', { requestId });
    },
    changePhotos: (change) =>
      enqueueTask(async () => {
        await waitForCompositionEnd(editor);
        revision = change.revision;
        applyPhotoChange(change);
        reportBody();
      }),
  };
}

const messageHandlers = {
  setAppearance: applyAppearance,
  load: (content) => Object.assign(messageHandlers, startEditor(content)),
};

// iOS dispatches on window and Android on document; the capture phase receives both.
window.addEventListener(
  'message',
  (event) => {
    const { type, payload } = JSON.parse(event.data);
    messageHandlers[type](payload);
  },
  { capture: true },
);
sendMessage('ready');
