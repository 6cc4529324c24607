import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { DayCell } from './DayCell';
import { GridOverlay } from './GridOverlay';
import { useTheme } from '../../../shared/styles/theme';
import { createGridAppearance } from '../lib/gridAppearance';

/** `weeks` holds rows of seven results of buildCalendarDay, with null for a blank cell. */
export function DayGrid({ weeks, calendarStyle, width, height, ...cellProps }) {
  const { colors } = useTheme();
  const { language } = useTranslation().i18n;
  const { fontScale } = useWindowDimensions();
  const rowHeight = height / weeks.length;
  const appearance = useMemo(
    () => createGridAppearance({ calendarStyle, colors, width, rowHeight, fontScale, language }),
    [calendarStyle, colors, width, rowHeight, fontScale, language],
  );

  // Index keys let a month change update the existing views instead of creating new ones.
  return (
    <View style={{ width, height }}>
      {weeks.map((days, rowIndex) => (
        <View key={rowIndex} style={appearance.styles.row}>
          {days.map((day, columnIndex) =>
            day ? (
              <DayCell key={columnIndex} day={day} appearance={appearance} {...cellProps} />
            ) : (
              <View key={columnIndex} style={appearance.styles.blankCell} />
            ),
          )}
        </View>
      ))}
      <GridOverlay weeks={weeks} appearance={appearance} />
    </View>
  );
}
