import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

/**
 * A mutation with `progress`. `startTask(variables)` calls `runTask(variables, {signal, onProgress})`,
 * and `cancelTask` or unmounting aborts it. An aborted task has `isCancelled` and no `error`.
 */
export function useArchiveTask(runTask) {
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState({ completedCount: 0, totalCount: 0 });

  const mutation = useMutation({
    networkMode: 'always',
    async mutationFn(variables) {
      const { signal } = controllerRef.current;
      try {
        return await runTask(variables, { signal, onProgress: setProgress });
      } catch (error) {
        if (signal.aborted) return null;
        throw error;
      } finally {
        controllerRef.current = null;
      }
    },
  });

  function startTask(variables) {
    // A second press can arrive before the render that removes the button.
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    mutation.mutate(variables);
  }

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    ...mutation,
    progress,
    startTask,
    isCancelled: mutation.data === null,
    cancelTask: () => controllerRef.current?.abort(),
  };
}
