import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { Typography } from '../../../shared/components/Typography';
import { getErrorMessage } from '../../../shared/i18n';
import { showToast } from '../../../shared/stores/toastStore';
import { useAccountSession, useSessionState } from '../hooks/useAccountSession';
import { useSubscriptionDetail } from '../hooks/useSubscriptionDetail';
import { isSubscribed } from '../lib/subscription';
import { useServerMutation } from '../queries/useServerMutation';

export function PremiumActions() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { purchaseSubscription, restorePurchase } = useAccountSession();
  const { token, account } = useSessionState();
  const subscriptionDetail = useSubscriptionDetail();
  const storeCall = useServerMutation((operation) => operation());

  function openAccountBackup() {
    navigation.popTo('AccountBackup');
  }

  function handleResult(hasSubscription) {
    if (!hasSubscription) return;
    showToast(t('premium.activated'));
    openAccountBackup();
  }

  function buildButtonProps(operation) {
    const isLoading = storeCall.isPending && storeCall.variables === operation;
    function onPress() {
      if (token) storeCall.mutate(operation, { onSuccess: handleResult });
      else navigation.navigate('SignIn');
    }
    return { isLoading, isDisabled: storeCall.isPending && !isLoading, onPress };
  }

  return (
    <View className="mt-auto">
      {storeCall.isError ? (
        <Notice icon={CircleAlert} message={getErrorMessage(storeCall.error)} className="mb-3" />
      ) : (
        <Typography variant="caption" color="textMuted" className="mb-2.5 text-center">
          {subscriptionDetail ?? t('premium.terms')}
        </Typography>
      )}
      {isSubscribed(account?.subscription.status) ? (
        <Button label={t('premium.openBackup')} onPress={openAccountBackup} className="mb-4" />
      ) : (
        <>
          <Button
            label={token ? t('premium.subscribe') : t('premium.signInToSubscribe')}
            {...buildButtonProps(purchaseSubscription)}
          />
          <Button
            variant="text"
            label={t('premium.restorePurchase')}
            {...buildButtonProps(restorePurchase)}
          />
        </>
      )}
    </View>
  );
}
