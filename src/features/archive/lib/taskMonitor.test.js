import { createTaskMonitor } from './taskMonitor';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('waits for no timer within a time slice', async () => {
  await createTaskMonitor().yieldIfDue();

  expect(jest.getTimerCount()).toBe(0);
});

test('reports the completed entries and notes once per interval', async () => {
  const onProgress = jest.fn();
  const monitor = createTaskMonitor({ onProgress, totalCount: 5 });
  for (const type of ['entry', 'folder']) await monitor.completeGroup({ type });
  jest.advanceTimersByTime(300);

  await Promise.all([monitor.completeGroup({ type: 'note' }), jest.runAllTimersAsync()]);

  expect(onProgress.mock.calls).toEqual([
    [{ completedCount: 0, totalCount: 5 }],
    [{ completedCount: 2, totalCount: 5 }],
  ]);
});

test('lets a queued event abort the task when a time slice ends', async () => {
  const controller = new AbortController();
  const monitor = createTaskMonitor({ signal: controller.signal });
  jest.advanceTimersByTime(50);
  setTimeout(() => controller.abort());

  const result = Promise.all([monitor.yieldIfDue(), jest.runAllTimersAsync()]);

  await expect(result).rejects.toThrow('aborted');
});
