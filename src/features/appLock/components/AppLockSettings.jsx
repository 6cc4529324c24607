import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/ListSection';
import { MenuSheet } from '../../../shared/components/MenuSheet';
import { Toggle } from '../../../shared/components/Toggle';
import { showDialog } from '../../../shared/stores/dialogStore';
import { showErrorToast, showToast } from '../../../shared/stores/toastStore';
import { useAppLock } from '../hooks/useAppLock';
import { TIMEOUT_MINUTES_OPTIONS } from '../lib/lockSettings';

export function AppLockSettings() {
  const { t } = useTranslation('appLock');
  const { settings, setLockEnabled, setTimeoutMinutes } = useAppLock();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function formatTimeout(minutes) {
    return minutes === 0 ? t('immediately') : t('afterMinutes', { count: minutes });
  }

  async function toggleLock(isEnabled) {
    const result = await setLockEnabled(isEnabled).catch(showErrorToast);
    if (result === 'failed') showToast(t('failed'));
    if (result === 'noPasscode' && isEnabled) {
      showDialog({ title: t('noPasscodeTitle'), message: t('noPasscodeMessage') });
    }
  }

  return (
    <>
      <ListSection
        title={t('section')}
        footer={t(Platform.OS === 'android' ? 'footerAndroid' : 'footer')}
      >
        <ListRow label={t('title')} description={t('description')}>
          <Toggle label={t('title')} isOn={settings.isEnabled} onChange={toggleLock} />
        </ListRow>
        {settings.isEnabled && (
          <ListRow
            label={t('timeout')}
            value={formatTimeout(settings.timeoutMinutes)}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListSection>
      <MenuSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        caption={t('timeoutCaption')}
        title={t('timeout')}
        items={TIMEOUT_MINUTES_OPTIONS.map((minutes) => ({
          id: minutes,
          label: formatTimeout(minutes),
          isSelected: minutes === settings.timeoutMinutes,
          onPress: () => setTimeoutMinutes(minutes).catch(showErrorToast),
        }))}
      />
    </>
  );
}
