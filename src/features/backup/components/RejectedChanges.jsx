import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/ListSection';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';

const REASON_KEYS = {
  payload_too_large: 'tooLarge',
  record_too_large: 'tooLarge',
  photo_hash_mismatch: 'damagedFile',
  photo_unreadable: 'damagedFile',
};

export function RejectedChanges({ changes }) {
  const { t } = useTranslation('backup');
  const { formatDate } = useDateFormat();
  return (
    <ListSection title={t('rejections.title')}>
      {changes.map(({ id, type, date, title, rejectionCode }) => (
        <ListRow
          key={id}
          label={[t(`rejections.types.${type}`), date ? formatDate(date, 'fullDate') : title]
            .filter(Boolean)
            .join(' · ')}
          description={t(`rejections.${REASON_KEYS[rejectionCode] ?? 'refused'}`)}
        />
      ))}
    </ListSection>
  );
}
