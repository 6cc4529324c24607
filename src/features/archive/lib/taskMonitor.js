const TIME_SLICE_MILLISECONDS = 50;

/**
 * Keeps a long task on the JavaScript thread responsive. Hermes has no workers and file handles
 * are synchronous, so awaiting them never lets a touch or a render through.
 */
export function createTaskMonitor({ signal, onProgress, totalCount = 0 } = {}) {
  let completedCount = 0;
  let sliceStartTime = Date.now();
  onProgress?.({ completedCount, totalCount });

  /** Throws if `signal` is aborted. Once per time slice, reports progress and lets events run. */
  async function yieldIfDue() {
    if (Math.abs(Date.now() - sliceStartTime) >= TIME_SLICE_MILLISECONDS) {
      onProgress?.({ completedCount, totalCount });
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
      return yieldIfDue();
    },
    getCompletedCount: () => completedCount,
  };
}
