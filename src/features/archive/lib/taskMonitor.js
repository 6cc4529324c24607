const TIME_SLICE_MILLISECONDS = 50;
// Each report renders the screen, which on a slow phone takes as long as a time slice.
const PROGRESS_INTERVAL_MILLISECONDS = 300;

/**
 * Keeps a long task on the JavaScript thread responsive. Hermes has no workers and file handles
 * are synchronous, so awaiting them never lets a touch or a render through.
 */
export function createTaskMonitor({ signal, onProgress, totalCount = 0 } = {}) {
  let completedCount = 0;
  let sliceStartTime = Date.now();
  let reportTime = sliceStartTime;
  onProgress?.({ completedCount, totalCount });

  /** Throws if `signal` is aborted. Once per time slice, lets events run. */
  async function yieldIfDue() {
    if (Math.abs(Date.now() - sliceStartTime) >= TIME_SLICE_MILLISECONDS) {
      await new Promise((resolve) => setTimeout(resolve));
      sliceStartTime = Date.now();
    }
    if (signal?.aborted)
      throw new Error(`The task was aborted at completedCount=${completedCount}`);
  }

  return {
    yieldIfDue,
    /** Progress counts entries and notes, the records that users can count too. */
    completeGroup({ type }) {
      if (type === 'entry' || type === 'note') completedCount += 1;
      if (Math.abs(Date.now() - reportTime) >= PROGRESS_INTERVAL_MILLISECONDS) {
        reportTime = Date.now();
        onProgress?.({ completedCount, totalCount });
      }
      return yieldIfDue();
    },
    getCompletedCount: () => completedCount,
  };
}
