export function usePendingPhotoRecovery() {}
