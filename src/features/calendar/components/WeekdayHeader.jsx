import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Typography } from '../../../shared/components/Typography';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { useSetting } from '../../../shared/stores/settingsStore';
import { getDayColor } from '../../almanac/lib/dayColor';
import {
  getGridMargin,
  getMonthAtIndex,
  getMonthIndex,
  LAST_MONTH_INDEX,
  listWeeks,
} from '../lib/monthLayout';

/** The weekday names. To a screen reader it is the control that replaces the swipe. */
export function WeekdayHeader({ month, onChangeMonth }) {
  const { t } = useTranslation('calendar');
  const { formatDate } = useDateFormat();
  const { width } = useWindowDimensions();
  const [, fullWeek] = listWeeks(month, useSetting('weekStart'));

  function handleAccessibilityAction({ nativeEvent }) {
    const index = getMonthIndex(month) + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (index >= 0 && index <= LAST_MONTH_INDEX) onChangeMonth(getMonthAtIndex(index));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('displayedMonth')}
      aria-valuetext={formatDate(month, 'yearMonth')}
      accessibilityActions={[
        { name: 'increment', label: t('nextMonth') },
        { name: 'decrement', label: t('previousMonth') },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      className="flex-row pb-1.5 pt-1"
      style={{ paddingHorizontal: getGridMargin(width) }}
    >
      {fullWeek.map((date, columnIndex) => {
        const color = getDayColor(date, false);
        return (
          <Typography
            key={columnIndex}
            variant="caption"
            color={color === 'text' ? 'textMuted' : color}
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {formatDate(date, 'shortWeekday')}
          </Typography>
        );
      })}
    </View>
  );
}
