import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/ListSection';
import { Typography } from '../../../shared/components/Typography';
import { requestConfirmation } from '../../../shared/stores/dialogStore';
import { showErrorToast } from '../../../shared/stores/toastStore';
import { useAccountSession, useSessionState } from '../../account/hooks/useAccountSession';
import { useSubscriptionDetail } from '../../account/hooks/useSubscriptionDetail';

export function AccountSection() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const session = useAccountSession();
  const { account, token } = useSessionState();
  const subscriptionDetail = useSubscriptionDetail();
  const hasSession = Boolean(account || token);

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.label'),
    });
    if (isConfirmed) session.signOut().catch(showErrorToast);
  }

  return (
    <ListSection title={t('title')} footer={subscriptionDetail}>
      {account && (
        <ListRow label={t('email')}>
          <Typography
            variant="label"
            color="textMuted"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="max-w-[70%]"
          >
            {account.email}
          </Typography>
        </ListRow>
      )}
      {!hasSession && (
        <ListRow label={t('signIn.title')} onPress={() => navigation.navigate('SignIn')} />
      )}
      <ListRow
        label={t('premium.title')}
        value={account && t(`subscriptionStatus.${account.subscription.status}`)}
        onPress={() => navigation.navigate('Premium')}
      />
      <ListRow label={t('backup:restoreRow')} onPress={() => navigation.navigate('Restore')} />
      {hasSession && (
        <ListRow label={t('signOut.label')} hasChevron={false} onPress={confirmSignOut} />
      )}
    </ListSection>
  );
}
