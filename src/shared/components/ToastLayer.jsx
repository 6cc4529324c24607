import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';

import { Typography } from './Typography';
import { useDialogStore } from '../stores/dialogStore';
import { hideToast, useToastStore } from '../stores/toastStore';

const MIN_DURATION_MILLISECONDS = 2500;
const ACTION_DURATION_MILLISECONDS = 6000;
const MILLISECONDS_PER_CHARACTER = 90;

function getDuration({ message, action }) {
  if (action) return ACTION_DURATION_MILLISECONDS;
  return Math.max(MIN_DURATION_MILLISECONDS, message.length * MILLISECONDS_PER_CHARACTER);
}

export function ToastLayer() {
  const toast = useToastStore((state) => state.toast);
  const isDialogOpen = useDialogStore((state) => state.dialogs.length > 0);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, getDuration(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    hideToast();
    toast.action.onPress();
  }

  if (!toast || isDialogOpen) return null;
  return (
    <View
      pointerEvents={toast.action ? 'box-none' : 'none'}
      className="absolute inset-0 items-center justify-center px-7"
    >
      <View
        role="status"
        className="max-w-full flex-row items-center gap-4 rounded-button bg-text px-5"
      >
        <Typography variant="label" color="surface" className="shrink py-3">
          {toast.message}
        </Typography>
        {toast.action && (
          <Pressable
            role="button"
            aria-label={toast.action.label}
            onPress={runAction}
            className="min-h-minTouchTarget min-w-minTouchTarget items-center justify-center active:opacity-60"
          >
            <Typography variant="label" color="surface" isStrong className="underline">
              {toast.action.label}
            </Typography>
          </Pressable>
        )}
      </View>
    </View>
  );
}
