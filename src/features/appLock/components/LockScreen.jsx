import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { useBackButton } from '../../../shared/hooks/useBackButton';
import { dismissKeyboard } from '../../../shared/lib/keyboard';
import { useAppLock } from '../hooks/useAppLock';

export function LockScreen() {
  const { t } = useTranslation('appLock');
  const { hasUnlockFailed, unlockApp } = useAppLock();

  // Neither the back button nor the keyboard may reach the screen under the lock.
  useBackButton(true, () => BackHandler.exitApp());
  useEffect(() => {
    dismissKeyboard();
    const subscription = KeyboardEvents.addListener('keyboardDidShow', dismissKeyboard);
    return () => subscription.remove();
  }, []);

  return (
    <Screen>
      <EmptyState
        pose={hasUnlockFailed ? 'worried' : 'sleeping'}
        title={t('lockedTitle')}
        message={t(hasUnlockFailed ? 'failed' : 'lockedMessage')}
        actionLabel={t('unlock')}
        onAction={unlockApp}
      />
    </Screen>
  );
}
