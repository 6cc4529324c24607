import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Renders `children(data)` once `query` has data, and its loading or error state until then. */
export function QueryContent({ query, skeleton = <Skeleton />, children }) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return skeleton;
  return (
    <EmptyState
      pose="worried"
      title={t('failure.loadTitle')}
      message={getErrorMessage(query.error)}
      actionLabel={t('retry')}
      onAction={query.refetch}
    />
  );
}
