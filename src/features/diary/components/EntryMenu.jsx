import { useNavigation } from '@react-navigation/native';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePickerSheet } from '../../../shared/components/DatePickerSheet';
import { OverflowMenu } from '../../../shared/components/OverflowMenu';

/** The overflow menu: other years, moving the entry, and the buttons that the toolbar hides. */
export function EntryMenu({ date, entryActions, hiddenButtons }) {
  const { t } = useTranslation('diary');
  const [isMoveSheetOpen, setIsMoveSheetOpen] = useState(false);
  const navigation = useNavigation();
  const onThisDayItem = {
    id: 'onThisDay',
    icon: CalendarClock,
    label: t('calendar:onThisDay.title'),
    onPress: () => navigation.navigate('OnThisDay', { date }),
  };
  const moveItem = {
    id: 'move',
    icon: CalendarArrowUp,
    label: t('move.title'),
    onPress: () => entryActions.runWithSavedEntry(() => setIsMoveSheetOpen(true)),
  };

  function confirmMove(targetDate) {
    setIsMoveSheetOpen(false);
    if (targetDate !== date) entryActions.moveEntryTo(targetDate);
  }

  return (
    <>
      <OverflowMenu items={[onThisDayItem, moveItem, ...hiddenButtons]} />
      <DatePickerSheet
        isOpen={isMoveSheetOpen}
        onClose={() => setIsMoveSheetOpen(false)}
        title={t('move.title')}
        initialValue={date}
        confirmLabel={t('move.confirm')}
        onConfirm={confirmMove}
      />
    </>
  );
}
