import { createEditorBridge } from './editorBridge';

function createBridge() {
  return createEditorBridge({}, { noteId: 'note', initialHtml: '<p>Stored</p>' });
}

function connectSilentPage(bridge) {
  bridge.connectPage({ postMessage: () => {} }, {});
}

beforeEach(() => jest.useFakeTimers());

test('ignores a body from a page that has not loaded', () => {
  const bridge = createBridge();
  const onBodyChange = jest.fn();

  bridge.receiveMessage(
    { type: 'bodyChanged', payload: { html: '', revision: 0 } },
    { onBodyChange },
  );

  expect(onBodyChange).not.toHaveBeenCalled();
  expect(bridge.draft.getBody().html).toBe('<p>Stored</p>');
});

test('endEditing resolves after a timeout if the page does not reply', async () => {
  const bridge = createBridge();
  const onEnded = jest.fn();
  connectSilentPage(bridge);

  bridge.endEditing().then(onEnded);

  await jest.advanceTimersByTimeAsync(2999);
  expect(onEnded).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onEnded).toHaveBeenCalled();
});

test('endEditing resolves at once when the page is killed', async () => {
  const bridge = createBridge();
  connectSilentPage(bridge);
  const result = bridge.endEditing();

  bridge.disconnectPage();

  await expect(result).resolves.toBeUndefined();
  expect(jest.getTimerCount()).toBe(0);
});
