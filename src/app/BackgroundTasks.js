import { useSettingsMirror } from './useSettingsMirror';
import { useTimeZoneReload } from './useTimeZoneReload';
import { usePendingPhotoRecovery } from '../features/photos/hooks/usePendingPhotoRecovery';
import { useReminderScheduling } from '../features/reminders/hooks/useReminderScheduling';
import { useTrashPurge } from '../features/trash/hooks/useTrashPurge';

/** Runs the work that belongs to no screen. It mounts once the navigator is ready. */
export function BackgroundTasks() {
  useSettingsMirror();
  useTimeZoneReload();
  usePendingPhotoRecovery();
  useReminderScheduling();
  useTrashPurge();
  return null;
}
