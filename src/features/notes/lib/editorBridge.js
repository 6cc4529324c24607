import { createStore } from 'zustand/vanilla';

import { createBodyDraft } from './bodyDraft';
import { createPhotoSourceLoader } from './photoSources';

const REPLY_TIMEOUT_MILLISECONDS = 3000;
const UNLOADED_STATE = {
  isLoaded: false,
  caret: null,
  activeFormats: {},
  canUndo: false,
  canRedo: false,
};

/**
 * The app's side of the messages of editorPage/main.js. It outlives a page, so a new page
 * continues from the latest body. `store` holds the page's layout and format state.
 */
export function createEditorBridge(services, { noteId, initialHtml }) {
  const store = createStore(() => ({ ...UNLOADED_STATE, height: null }));
  const replyResolvers = new Map();
  let requestCount = 0;
  let page = null;

  const draft = createBodyDraft({
    database: services.database,
    noteId,
    initialHtml,
    onPhotoChange: (change) => sendMessage('changePhotos', change),
  });
  const loadPhotoSource = createPhotoSourceLoader(services, {
    onSource: (source) => sendMessage('setPhotoSource', source),
    isActive: () => page !== null,
  });

  function sendMessage(type, payload) {
    page?.postMessage(JSON.stringify({ type, payload }));
  }

  /** Loads the body into `webView`, whose page has sent `ready`. */
  function connectPage(webView, { appearance, labels }) {
    page = webView;
    sendMessage('setAppearance', appearance);
    sendMessage('load', { ...draft.getBody(), labels });
    store.setState({ isLoaded: true });
  }

  function disconnectPage() {
    page = null;
    replyResolvers.forEach((resolveReply) => resolveReply());
    store.setState(UNLOADED_STATE);
  }

  /** Ignores the messages of a page that has not been given the body. */
  function receiveMessage({ type, payload }, { onBodyChange, onPhotoPress }) {
    if (!page) return;
    switch (type) {
      case 'bodyChanged':
        draft.setPageBody(payload);
        onBodyChange();
        break;
      case 'layoutChanged':
      case 'formatStateChanged':
        store.setState(payload);
        break;
      case 'photoRequested':
        // A photo whose file is unreadable keeps its placeholder, and stays in the body.
        loadPhotoSource(payload.photoId).catch(() => {});
        break;
      case 'photoPressed':
        onPhotoPress(payload.photoId);
        break;
      case 'blurred':
        replyResolvers.get(payload.requestId)?.();
        break;
    }
  }

  /**
   * Closes the keyboard. Messages arrive in order, so every earlier keystroke has been received
   * when this resolves. The timeout keeps an unresponsive page from trapping the user.
   */
  function endEditing() {
    if (!page) return Promise.resolve();
    requestCount += 1;
    const requestId = requestCount;
    return new Promise((resolve) => {
      const timer = setTimeout(resolveReply, REPLY_TIMEOUT_MILLISECONDS);
      function resolveReply() {
        clearTimeout(timer);
        replyResolvers.delete(requestId);
        resolve();
      }
      replyResolvers.set(requestId, resolveReply);
      sendMessage('blur', { requestId });
    });
  }

  function focusBody() {
    page?.requestFocus();
    sendMessage('focus');
  }

  return {
    store,
    draft,
    connectPage,
    disconnectPage,
    receiveMessage,
    endEditing,
    focusBody,
    applyFormat(name) {
      page?.requestFocus();
      sendMessage('applyFormat', { name });
    },
    setAppearance: (appearance) => sendMessage('setAppearance', appearance),
  };
}
