import { useEffect } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Button } from './Button';
import { CenteredMessage } from './CenteredMessage';
import { Typography } from './Typography';
import { useBackButton } from '../hooks/useBackButton';
import { dismissKeyboard } from '../lib/keyboard';
import { closeDialog, useDialogStore } from '../stores/dialogStore';

function dismissDialog() {
  closeDialog(undefined);
}

function Dialog({ title, message, actions }) {
  useBackButton(true, dismissDialog);
  useEffect(() => {
    dismissKeyboard();
  }, []);

  return (
    <View className="absolute inset-0 items-center justify-center px-7 py-12">
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={dismissDialog}
        className="absolute inset-0 bg-black/50"
      />
      <View
        role="alertdialog"
        aria-label={title}
        onAccessibilityEscape={dismissDialog}
        className="max-h-full w-full max-w-[340px] rounded-sheet bg-surface"
      >
        <ScrollView bounces={false} contentContainerClassName="gap-2 px-screenMargin pt-6">
          <Typography role="heading" variant="heading" className="text-center">
            {title}
          </Typography>
          {message ? <CenteredMessage message={message} /> : null}
        </ScrollView>
        <View className="gap-2 p-screenMargin">
          {actions.map(({ label, value, variant }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => closeDialog(value)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

/** Shows the first queued dialog over `children`. A native Modal would also cover the app lock. */
export function DialogLayer({ children }) {
  const dialog = useDialogStore((state) => state.dialogs[0]);
  return (
    <>
      <View collapsable={false} aria-hidden={Boolean(dialog)} className="flex-1">
        {children}
      </View>
      {dialog && <Dialog {...dialog} />}
    </>
  );
}
