import { useTranslation } from 'react-i18next';

import { EmptyState } from '../shared/components/EmptyState';
import { Screen } from '../shared/components/Screen';
import { getErrorMessage } from '../shared/i18n';

export function FailureScreen({ kind, error, onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        pose="worried"
        title={t(`failure.${kind}Title`)}
        message={getErrorMessage(error, t(`failure.${kind}Message`))}
        actionLabel={t('retry')}
        onAction={onRetry}
      />
    </Screen>
  );
}
