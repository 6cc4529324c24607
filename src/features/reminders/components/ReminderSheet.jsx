import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { NotificationNotice } from './NotificationNotice';
import { ReminderForm } from './ReminderForm';
import { ReminderList } from './ReminderList';
import { LoadErrorNotice } from '../../../shared/components/LoadErrorNotice';
import { Notice } from '../../../shared/components/Notice';
import { Sheet } from '../../../shared/components/Sheet';
import { Skeleton } from '../../../shared/components/Skeleton';
import { MAX_REMINDERS_PER_DATE } from '../../../shared/database/reminders';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { useToday } from '../../../shared/hooks/useToday';
import { usePermissionRequest } from '../queries/notificationAccessQueries';
import { useReminders } from '../queries/reminderQueries';

function SheetContent({ date, form }) {
  const { t } = useTranslation('reminders');
  const today = useToday();
  const { data: reminders, isError, refetch } = useReminders(date);

  if (isError) {
    return <LoadErrorNotice message={t('failure.loadTitle')} onRetry={refetch} className="" />;
  }
  if (!reminders) {
    return (
      <View className="-mx-screenMargin">
        <Skeleton rowCount={3} rowClassName="h-buttonHeight rounded-button" />
      </View>
    );
  }

  const isPastDate = date < today;
  const canAdd = !isPastDate && reminders.length < MAX_REMINDERS_PER_DATE;
  const refusalKey = isPastDate ? 'pastDate' : 'errors.too_many_reminders';
  return (
    <View className="gap-4">
      {reminders.some(({ state }) => state !== 'fired') && <NotificationNotice />}
      {!canAdd && (
        <Notice
          icon={Info}
          tone="neutral"
          message={t(refusalKey, { limit: MAX_REMINDERS_PER_DATE })}
        />
      )}
      {reminders.length > 0 && <ReminderList reminders={reminders} />}
      {canAdd && form}
    </View>
  );
}

export function ReminderSheet({ date, isOpen, onClose }) {
  const { t } = useTranslation('reminders');
  const { formatDate } = useDateFormat();
  const requestPermission = usePermissionRequest();
  // The form unmounts when the sheet closes, so the typed title is kept here.
  const [title, setTitle] = useState('');
  const [createdCount, setCreatedCount] = useState(0);

  function handleCreated() {
    Keyboard.dismiss();
    setTitle('');
    setCreatedCount((count) => count + 1);
    requestPermission();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      caption={formatDate(date, 'monthDayWeekday')}
      title={t('title')}
      canDragContent={false}
    >
      <SheetContent
        date={date}
        form={
          <ReminderForm
            key={createdCount}
            date={date}
            title={title}
            onChangeTitle={setTitle}
            onCreated={handleCreated}
          />
        }
      />
    </Sheet>
  );
}
