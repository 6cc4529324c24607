import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../../shared/stores/dialogStore';

/** Asks before the screen closes while `reason`, a key under `archive:leave`, is set. */
export function useLeaveConfirmation(reason) {
  const { t } = useTranslation('archive');
  const navigation = useNavigation();
  usePreventRemove(Boolean(reason), async ({ data }) => {
    const shouldLeave = await requestConfirmation({
      title: t(`leave.${reason}.title`),
      message: t(`leave.${reason}.message`),
      confirmLabel: t('leave.confirm'),
      cancelLabel: t('leave.cancel'),
    });
    if (shouldLeave) navigation.dispatch(data.action);
  });
}
