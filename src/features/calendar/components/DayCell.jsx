import { Pressable, Text } from 'react-native';

import { PhotoThumbnail } from '../../../shared/components/PhotoThumbnail';
import { allocateLabelLines } from '../lib/calendarDays';
import { CELL_MARGIN } from '../lib/gridAppearance';

const MAX_ONE_LINE_HOLIDAY_LENGTH = 5;

function renderLabel(text, style, lineCount) {
  if (!text || lineCount === 0) return null;
  // The grid's styles already include the font scale, capped to what a cell can hold.
  return (
    <Text allowFontScaling={false} numberOfLines={lineCount} style={style}>
      {text}
    </Text>
  );
}

export function DayCell({ day, appearance, onSelectDate, Thumbnail = PhotoThumbnail }) {
  const { styles } = appearance;
  const { entry, milestones } = day;
  const hasMarkers = entry || day.hasReminder || milestones.length > 0;
  const lineCounts = allocateLabelLines(
    day,
    hasMarkers ? appearance.lineCountAboveMarkers : appearance.lineCount,
  );
  const rokuyoStyle = day.rokuyo === 'taian' ? styles.taian : styles.rokuyo;
  const isHolidayLong = day.holidayName?.length > MAX_ONE_LINE_HOLIDAY_LENGTH;
  const holidayStyle =
    isHolidayLong && lineCounts.holiday > 1 ? styles.longHoliday : styles.holiday;
  return (
    <Pressable
      role="button"
      aria-label={day.accessibilityLabel}
      accessibilityHint={day.accessibilityHint}
      disabled={!onSelectDate}
      hitSlop={CELL_MARGIN}
      onPress={() => onSelectDate(day.date)}
      className="active:opacity-50"
      style={entry ? styles.entryCell : styles.cell}
    >
      {renderLabel(day.dayOfMonth, day.isToday ? styles.todayNumber : styles[`${day.color}Number`])}
      {renderLabel(day.rokuyoLabel, rokuyoStyle, lineCounts.rokuyo)}
      {renderLabel(day.holidayName, holidayStyle, lineCounts.holiday)}
      {renderLabel(milestones[0]?.title, styles.milestone, lineCounts.milestone)}
      {appearance.showsFirstLine && renderLabel(entry?.firstLine, styles.firstLine, 1)}
      {appearance.showsPhoto && entry?.photoId ? (
        <Thumbnail photoId={entry.photoId} className="mt-0.5 flex-1 rounded-b-thumbnail" />
      ) : null}
    </Pressable>
  );
}
