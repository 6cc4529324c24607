import { useTranslation } from 'react-i18next';

import { useSessionState } from './useAccountSession';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { getSubscriptionDeadline } from '../lib/subscription';

/** Returns a sentence with the subscription's next deadline, or null if it has none. */
export function useSubscriptionDetail() {
  const { t } = useTranslation('account');
  const { formatTimestamp } = useDateFormat();
  const subscription = useSessionState().account?.subscription;
  if (!subscription || subscription.status === 'none') return null;
  const deadline = getSubscriptionDeadline(subscription);
  if (!deadline) return t('subscriptionDetail.restoreEnded');
  const date = formatTimestamp(deadline, 'fullDate');
  return t(`subscriptionDetail.${subscription.status}`, { date });
}
