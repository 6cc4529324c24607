import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { DayGrid } from './DayGrid';
import { useSetting } from '../../../shared/stores/settingsStore';
import { useTheme } from '../../../shared/styles/theme';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { buildCalendarDay, translateCellTexts } from '../lib/calendarDays';
import { listWeeks } from '../lib/monthLayout';

const ROW_HEIGHT = 80;
const EXAMPLE_MONTH = '2026-11';

function ExampleThumbnail({ className }) {
  const { colors } = useTheme();
  return (
    <View className={`overflow-hidden bg-accentMuted ${className}`}>
      <Svg width="100%" height="100%" viewBox="0 0 48 32" preserveAspectRatio="xMidYMid slice">
        <Circle cx={35} cy={9} r={4} fill={colors.accent} />
        <Path d="M0 22Q12 8 24 19T48 19V32H0Z" fill={colors.success} fillOpacity={0.6} />
      </Svg>
    </View>
  );
}

/** One non-interactive example week in `calendarStyle`, as wide as its parent. */
export function CalendarStylePreview({ calendarStyle }) {
  const { t, i18n } = useTranslation('calendar');
  const [{ width }, handleLayout] = useMeasuredSize({ width: 0, height: ROW_HEIGHT });
  const [, dates] = listWeeks(EXAMPLE_MONTH, useSetting('weekStart'));
  const dayContext = {
    texts: translateCellTexts(t, i18n.language),
    today: dates[2],
    showRokuyo: useSetting('showRokuyo'),
    holidayNames: {},
    milestones: [],
    entriesByDate: {
      [dates[0]]: { firstLine: t('example.firstEntry'), photoId: 'example' },
      [dates[2]]: { firstLine: t('example.secondEntry'), photoId: 'example' },
      [dates[3]]: { firstLine: t('example.thirdEntry'), photoId: null },
    },
    reminderDates: [dates[5]],
  };
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="w-full"
      style={{ height: ROW_HEIGHT }}
      onLayout={handleLayout}
    >
      {width > 0 && (
        <DayGrid
          weeks={[dates.map((date) => buildCalendarDay(date, dayContext))]}
          calendarStyle={calendarStyle}
          width={width}
          height={ROW_HEIGHT}
          Thumbnail={ExampleThumbnail}
        />
      )}
    </View>
  );
}
