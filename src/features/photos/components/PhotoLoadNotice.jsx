import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../shared/components/Notice';

export function PhotoLoadNotice({ onRetry }) {
  const { t } = useTranslation('photos');
  return (
    <Notice
      icon={CircleAlert}
      message={t('loadFailed')}
      actionLabel={t('retry')}
      onAction={onRetry}
      className="mx-screenMargin my-2"
    />
  );
}
