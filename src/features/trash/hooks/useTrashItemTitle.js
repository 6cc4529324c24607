import { useTranslation } from 'react-i18next';

import { getNoteName } from '../../../shared/database/trash/trashContent';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';

export function useTrashItemTitle(type, record) {
  const { t } = useTranslation('trash');
  const { formatShortDate } = useDateFormat();
  switch (type) {
    case 'entry':
      return t('entryTitle', { date: formatShortDate(record.date) });
    case 'photo':
      return t('photoTitle', { date: formatShortDate(record.takenDate) });
    case 'note':
      return getNoteName(record) || t('untitledNote');
    default:
      return record.name;
  }
}
