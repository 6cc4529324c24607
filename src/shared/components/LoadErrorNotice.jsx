import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

/** The error state of one part of a screen. */
export function LoadErrorNotice({ message, onRetry, className = 'mx-screenMargin my-1' }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon={CircleAlert}
      message={message}
      actionLabel={t('retry')}
      onAction={onRetry}
      className={className}
    />
  );
}
