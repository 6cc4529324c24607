import { useMutation } from '@tanstack/react-query';

/** A mutation that fails at once while offline, instead of running later when nobody expects it. */
export function useServerMutation(mutationFn, options) {
  return useMutation({ networkMode: 'always', mutationFn, ...options });
}
