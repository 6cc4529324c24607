import { createAutosave } from './autosave';
import { UserFacingError } from './errors';

let autosave;
let saveText;

beforeEach(() => {
  jest.useFakeTimers();
  autosave = createAutosave();
  saveText = jest.fn(async () => {});
});

function typeText(text) {
  autosave.scheduleSave('text', () => saveText(text));
}

test('saves the latest value 1 s after the last change', async () => {
  typeText('P');
  await jest.advanceTimersByTimeAsync(900);
  typeText('Park');
  await jest.advanceTimersByTimeAsync(999);
  expect(saveText).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);

  expect(saveText.mock.calls).toEqual([['Park']]);
});

test('saves every 5 s during continuous typing', async () => {
  for (let index = 0; index < 20; index += 1) {
    typeText(String(index));
    await jest.advanceTimersByTimeAsync(500);
  }

  expect(saveText).toHaveBeenCalledTimes(2);
});

test('keeps a change that arrives during a save', async () => {
  saveText.mockImplementationOnce(async () => typeText('Park walk'));
  typeText('Park');

  await jest.advanceTimersByTimeAsync(2000);

  expect(saveText.mock.calls).toEqual([['Park'], ['Park walk']]);
});

test('reports a failed save and retries it', async () => {
  saveText.mockRejectedValueOnce(new Error('disk I/O error'));
  typeText('Park');
  await autosave.flushSaves();
  expect(autosave.store.getState().status).toBe('failed');

  await jest.advanceTimersByTimeAsync(5000);

  expect(autosave.store.getState().status).toBe('saved');
});

test('does not retry a refused value', async () => {
  saveText.mockRejectedValue(new UserFacingError('text_too_long', 'count exceeds limit'));
  typeText('Park');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(saveText).toHaveBeenCalledTimes(1);
});

test('saves the other fields when one fails', async () => {
  autosave.scheduleSave('title', () => Promise.reject(new Error('disk I/O error')));
  typeText('Park');

  expect(await autosave.flushSaves()).toBe(false);
  expect(saveText).toHaveBeenCalledWith('Park');
});

test('never saves a discarded change', async () => {
  typeText('Park');

  autosave.discardSaves();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(saveText).not.toHaveBeenCalled();
});
