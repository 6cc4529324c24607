/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; it must not fail later tasks.
    lastTask = result.catch(() => {});
    return result;
  };
}
