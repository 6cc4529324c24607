import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { FloatingButton } from '../../../shared/components/FloatingButton';
import { Screen } from '../../../shared/components/Screen';
import { useToday } from '../../../shared/hooks/useToday';
import { getMonth, getToday } from '../../../shared/lib/dates';
import { CalendarHeader } from '../components/CalendarHeader';
import { MonthPager } from '../components/MonthPager';
import { MonthStatus } from '../components/MonthStatus';
import { OnThisDayCard } from '../components/OnThisDayCard';
import { ThemeMotif } from '../components/ThemeMotif';
import { WeekdayHeader } from '../components/WeekdayHeader';
import { useMeasuredSize } from '../hooks/useMeasuredSize';

// Heights of the grid and the footer together. The footer shrinks and then disappears before the
// rows of a six-week month lose their labels.
const MIN_HEIGHT_FOR_REGULAR_FOOTER = 500;
const MIN_HEIGHT_FOR_FOOTER = 380;

export function CalendarScreen({ navigation }) {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const [{ height }, handleLayout] = useMeasuredSize(useWindowDimensions());
  const isCompact = height < MIN_HEIGHT_FOR_REGULAR_FOOTER;

  // While it is null the calendar follows today, also into a new month at midnight.
  const [selectedMonth, setSelectedMonth] = useState(null);
  const month = selectedMonth ?? getMonth(today);
  const changeMonth = useCallback(
    (nextMonth) => setSelectedMonth(nextMonth === getMonth(getToday()) ? null : nextMonth),
    [],
  );
  const openEntry = useCallback((date) => navigation.navigate('DayEntry', { date }), [navigation]);

  return (
    <Screen background="surface" hasBottomInset={false}>
      <ThemeMotif />
      <CalendarHeader month={month} onChangeMonth={changeMonth} />
      <WeekdayHeader month={month} onChangeMonth={changeMonth} />
      <View className="flex-1" onLayout={handleLayout}>
        <MonthPager month={month} onChangeMonth={changeMonth} onSelectDate={openEntry} />
        <MonthStatus month={month} />
        {height >= MIN_HEIGHT_FOR_FOOTER && (
          <View
            className={`flex-row items-center gap-3 px-screenMargin ${isCompact ? 'py-1' : 'pb-4 pt-3'}`}
          >
            <OnThisDayCard today={today} isCompact={isCompact} />
            <FloatingButton
              icon={Pencil}
              label={t('writeToday')}
              onPress={() => openEntry(today)}
              className={isCompact ? 'max-h-minTouchTarget max-w-minTouchTarget' : ''}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}
