import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../shared/components/Sheet';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';

export function ReminderSheet({ date, isOpen, onClose }) {
  const { t } = useTranslation('reminders');
  const { formatDate } = useDateFormat();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      caption={formatDate(date, 'monthDayWeekday')}
      title={t('buttons.reminder')}
    />
  );
}
