import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import { getErrorMessage } from '../i18n';
import { Icon } from './Icon';
import { Typography } from './Typography';
import { showToast } from '../stores/toastStore';

/** Subscribes to the autosave itself, so that a status change does not re-render the editor. */
export function SaveStatus({ autosave, isHidden = false }) {
  const { t } = useTranslation();
  const status = useStore(autosave.store, (state) => state.status);
  const error = useStore(autosave.store, (state) => state.error);
  const errorMessage = error && getErrorMessage(error, t('save.failedMessage'));

  useUnsavedChangesGuard(autosave);
  useEffect(() => {
    if (errorMessage) showToast(errorMessage);
  }, [errorMessage]);

  async function retrySave() {
    if (!(await autosave.flushSaves())) showToast(errorMessage);
  }

  if (isHidden || status === 'idle') return null;
  if (status === 'failed') {
    return (
      <Pressable
        role="button"
        aria-label={t('save.failed')}
        onPress={retrySave}
        className="min-h-minTouchTarget shrink flex-row items-center gap-1 px-1 active:opacity-60"
      >
        <Icon icon={CircleAlert} color="danger" size={14} />
        <Typography
          maxFontSizeMultiplier={1.3}
          variant="caption"
          color="danger"
          isStrong
          className="shrink"
        >
          {t('save.failed')}
        </Typography>
      </Pressable>
    );
  }
  return (
    <View className="flex-row items-center gap-1 px-1">
      {status === 'saved' && <Icon icon={Check} color="textMuted" size={14} />}
      <Typography maxFontSizeMultiplier={1.3} variant="caption" color="textMuted">
        {t(`save.${status}`)}
      </Typography>
    </View>
  );
}
