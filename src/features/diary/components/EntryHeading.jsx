import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../shared/components/Chip';
import { Typography } from '../../../shared/components/Typography';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { parseDate } from '../../../shared/lib/dates';
import { useSetting } from '../../../shared/stores/settingsStore';
import { getDayColor } from '../../almanac/lib/dayColor';
import { formatYearCaption } from '../../almanac/lib/eraYear';
import { getRokuyo } from '../../almanac/lib/rokuyo';
import { useHolidays } from '../../almanac/queries/holidayQueries';
import { ChildAgeChips } from '../../childProfiles/components/ChildAgeChips';
import { ReminderChips } from '../../reminders/components/ReminderChips';

export function EntryHeading({ date, onReminderPress }) {
  const { t } = useTranslation();
  const { formatDate, language } = useDateFormat();
  const holidayName = useHolidays(parseDate(date).year).holidayNames[date];
  const rokuyo = useSetting('showRokuyo') ? getRokuyo(date) : null;
  const dayColor = getDayColor(date, Boolean(holidayName));

  return (
    <View className="px-screenMargin">
      <Typography variant="caption" color="textMuted">
        {formatYearCaption(date, language)}
      </Typography>
      <View className="flex-row flex-wrap items-baseline gap-x-2.5">
        <Typography role="heading" variant="display">
          {formatDate(date, 'monthDay')}
        </Typography>
        <Typography variant="heading" color={dayColor === 'text' ? 'textMuted' : dayColor}>
          {formatDate(date, 'weekday')}
        </Typography>
      </View>
      <View className="min-h-14 flex-row flex-wrap content-center items-center gap-x-1.5 gap-y-1 py-1.5">
        {rokuyo && (
          <Chip
            label={t(`almanac:rokuyo.${rokuyo}`)}
            color={rokuyo === 'taian' ? 'accent' : 'text'}
          />
        )}
        {holidayName ? <Chip label={holidayName} color="holiday" /> : null}
        <ChildAgeChips date={date} />
        <ReminderChips date={date} onPress={onReminderPress} />
      </View>
    </View>
  );
}
