import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../../shared/components/EmptyState';
import { IconButton } from '../../../shared/components/IconButton';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { Skeleton } from '../../../shared/components/Skeleton';
import { Typography } from '../../../shared/components/Typography';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { useToday } from '../../../shared/hooks/useToday';
import { parseDate } from '../../../shared/lib/dates';
import { spacing } from '../../../shared/styles/tokens';
import { YearEntryCard } from '../components/YearEntryCard';
import {
  getAdjacentMonthDay,
  getLeapYearDate,
  getMonthDay,
  insertBlankEntry,
} from '../lib/monthDays';
import { useEntriesOnMonthDay } from '../queries/calendarQueries';

function YearEntryList({ entries, monthDay, onOpenDate }) {
  const { t } = useTranslation('calendar');
  const insets = useSafeAreaInsets();
  const currentYear = parseDate(useToday()).year;
  const rows = insertBlankEntry(entries, currentYear, monthDay);

  if (entries.length === 0) {
    const [blankEntry] = rows;
    return (
      <EmptyState
        pose="sleeping"
        title={t('onThisDay.emptyTitle')}
        message={t('onThisDay.emptyMessage')}
        actionLabel={t('onThisDay.write')}
        onAction={blankEntry && (() => onOpenDate(blankEntry.date))}
      />
    );
  }
  return (
    <FlatList
      data={rows}
      keyExtractor={({ date }) => date}
      initialNumToRender={4}
      renderItem={({ item }) => (
        <YearEntryCard entry={item} currentYear={currentYear} onOpenDate={onOpenDate} />
      )}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.gutter }}
    />
  );
}

export function OnThisDayScreen({ navigation, route }) {
  const { t } = useTranslation('calendar');
  const { formatDate } = useDateFormat();
  const [monthDay, setMonthDay] = useState(getMonthDay(route.params.date));
  const entriesQuery = useEntriesOnMonthDay(monthDay);

  return (
    <Screen hasBottomInset={false}>
      <NavigationHeader title={t('onThisDay.title')} />
      <View className="mx-screenMargin mb-3 flex-row items-center rounded-chip bg-surface p-0.5">
        <IconButton
          icon={ChevronLeft}
          label={t('onThisDay.previousDay')}
          onPress={() => setMonthDay(getAdjacentMonthDay(monthDay, -1))}
        />
        <Typography
          role="heading"
          accessibilityLiveRegion="polite"
          variant="title"
          className="flex-1 text-center"
        >
          {formatDate(getLeapYearDate(monthDay), 'monthDay')}
        </Typography>
        <IconButton
          icon={ChevronRight}
          label={t('onThisDay.nextDay')}
          onPress={() => setMonthDay(getAdjacentMonthDay(monthDay, 1))}
        />
      </View>
      <QueryContent
        query={entriesQuery}
        skeleton={<Skeleton rowCount={3} rowClassName="h-32 rounded-card" />}
      >
        {(entries) => (
          <YearEntryList
            key={monthDay}
            entries={entries}
            monthDay={monthDay}
            onOpenDate={(date) => navigation.navigate('DayEntry', { date }, { pop: true })}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
