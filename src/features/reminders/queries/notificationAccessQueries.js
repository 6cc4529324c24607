import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../../shared/hooks/useServices';
import { runWithSystemInterface } from '../../../shared/lib/systemInterface';
import { showErrorToast } from '../../../shared/stores/toastStore';

const notificationAccessKeys = {
  status: () => ['notificationAccess', 'status'],
  request: () => ['notificationAccess', 'request'],
};

/** Returns what the OS allows. It is read again whenever the app returns to the foreground. */
export function useNotificationAccess() {
  const { notifier } = useServices();
  const isPromptOpen = useIsMutating({ mutationKey: notificationAccessKeys.request() }) > 0;
  const { data } = useQuery({
    queryKey: notificationAccessKeys.status(),
    networkMode: 'always',
    queryFn: async () => ({
      permission: await notifier.permission(),
      isExact: await notifier.canScheduleExactly(),
    }),
  });
  const permission = data?.permission;
  return {
    permission,
    areNotificationsOff:
      permission === 'denied' || (permission === 'undetermined' && !isPromptOpen),
    areExactAlarmsOff: data?.isExact === false,
  };
}

/** Returns a function that shows the system's permission prompt, if the OS still allows one. */
export function usePermissionRequest() {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: notificationAccessKeys.request(),
    networkMode: 'always',
    async mutationFn() {
      if ((await notifier.permission()) !== 'undetermined') return;
      await runWithSystemInterface(() => notifier.requestPermission());
    },
    onError: showErrorToast,
    onSettled: () => queryClient.refetchQueries({ queryKey: notificationAccessKeys.status() }),
  });
  return mutate;
}
