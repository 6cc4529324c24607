import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Chip } from '../../../shared/components/Chip';
import { Icon } from '../../../shared/components/Icon';
import { PhotoThumbnail } from '../../../shared/components/PhotoThumbnail';
import { Typography } from '../../../shared/components/Typography';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { parseDate } from '../../../shared/lib/dates';
import { useSetting } from '../../../shared/stores/settingsStore';
import { getDayColor } from '../../almanac/lib/dayColor';
import { formatYearCaption } from '../../almanac/lib/eraYear';
import { getRokuyo } from '../../almanac/lib/rokuyo';
import { useHolidays } from '../../almanac/queries/holidayQueries';
import { ChildAgeChips } from '../../childProfiles/components/ChildAgeChips';
import { getAgeLabels } from '../../childProfiles/lib/ageLabels';
import { useChildProfiles } from '../../childProfiles/queries/childProfileQueries';
import { DrawingPreview } from '../../drawing/components/DrawingPreview';
import { describeEntry } from '../lib/entryDescription';
import { useEntryDrawing } from '../queries/calendarQueries';

const PHOTO_COLUMN_COUNT = 3;
const MAX_TEXT_LINE_COUNT = 8;

function formatYearOffset(yearOffset, t) {
  if (yearOffset === 0) return t('onThisDay.thisYear');
  const key = yearOffset < 0 ? 'onThisDay.yearsAgo' : 'onThisDay.yearsAhead';
  return t(key, { count: Math.abs(yearOffset) });
}

function PhotoRow({ photoIds }) {
  const hiddenCount = photoIds.length - PHOTO_COLUMN_COUNT;
  return (
    <View className="flex-row gap-1.5">
      {Array.from({ length: PHOTO_COLUMN_COUNT }, (_, index) => (
        <View key={index} className="flex-1">
          {index < photoIds.length && (
            <PhotoThumbnail photoId={photoIds[index]} className="aspect-square rounded-thumbnail" />
          )}
        </View>
      ))}
      {hiddenCount > 0 && (
        <View className="absolute bottom-1.5 right-1.5">
          <Chip label={`+${hiddenCount}`} />
        </View>
      )}
    </View>
  );
}

function EntryDrawing({ date }) {
  const { data: drawing } = useEntryDrawing(date);
  return drawing ? <DrawingPreview drawing={drawing} /> : null;
}

function EntryContent({ entry }) {
  const { t } = useTranslation('calendar');
  if (entry.isBlank) {
    return (
      <View className="flex-row items-center gap-2">
        <Icon icon={Pencil} color="accent" size={16} />
        <Typography variant="label" color="accent" isStrong className="shrink">
          {t('onThisDay.write')}
        </Typography>
      </View>
    );
  }
  return (
    <>
      {entry.text ? (
        <Typography numberOfLines={MAX_TEXT_LINE_COUNT}>{entry.text}</Typography>
      ) : null}
      {entry.photoIds.length > 0 && <PhotoRow photoIds={entry.photoIds} />}
      {entry.hasDrawing && <EntryDrawing date={entry.date} />}
    </>
  );
}

/** One year of the On this day screen. It opens that year's entry. */
export function YearEntryCard({ entry, currentYear, onOpenDate }) {
  const { t } = useTranslation('calendar');
  const { formatDate, language } = useDateFormat();
  const { date } = entry;
  const { year } = parseDate(date);
  const rokuyo = useSetting('showRokuyo') ? getRokuyo(date) : null;
  const holidayName = useHolidays(year).holidayNames[date];
  const { data: childProfiles = [] } = useChildProfiles();
  const accessibilityTexts = [
    formatYearOffset(year - currentYear, t),
    formatDate(date, 'fullDateWeekday'),
    ...getAgeLabels(childProfiles, date, t).map(({ label }) => label),
    entry.isBlank
      ? t('onThisDay.write')
      : describeEntry({ ...entry, firstLine: entry.text, photoId: entry.photoIds[0] }, t),
  ];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityTexts.join(', ')}
      onPress={() => onOpenDate(date)}
      className="mx-screenMargin mb-3 gap-2.5 rounded-card bg-surface p-gutter active:opacity-70"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Typography variant="heading">{formatYearCaption(date, language)}</Typography>
        <Typography variant="caption" color="accent" isStrong>
          {formatYearOffset(year - currentYear, t)}
        </Typography>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Chip label={formatDate(date, 'weekday')} color={getDayColor(date, Boolean(holidayName))} />
        {rokuyo ? <Chip label={t(`almanac:rokuyo.${rokuyo}`)} /> : null}
        {holidayName ? <Chip label={holidayName} color="holiday" /> : null}
        <ChildAgeChips date={date} />
      </View>
      <EntryContent entry={entry} />
    </Pressable>
  );
}
