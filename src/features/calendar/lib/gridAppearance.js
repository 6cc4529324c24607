import { StyleSheet } from 'react-native';

import { DAYS_PER_WEEK } from './monthLayout';
import { fontSize, radius } from '../../../shared/styles/tokens';

const CELL_STYLES = {
  standard: { rules: 'rows' },
  lightFill: { isRounded: true, fillColor: 'surfaceMuted' },
  outlined: { isRounded: true, hasOutline: true },
  ruledGrid: { rules: 'grid' },
  highlight: { isRounded: true, entryFillColor: 'accentMuted' },
  minimal: { hasLargeNumber: true },
  notebook: { rules: 'dashedRows', showsFirstLine: true },
  photo: { isRounded: true, fillColor: 'surfaceMuted', showsPhoto: true },
};

const REGULAR_METRICS = { paddingTop: 4, numberSize: 27, lineHeight: 12, markerHeight: 18 };
const COMPACT_METRICS = { paddingTop: 0, numberSize: 20, lineHeight: 11, markerHeight: 12 };
const MIN_REGULAR_ROW_HEIGHT = 78;
const MIN_SCALED_ROW_HEIGHT = 86;
const MAX_FONT_SCALE = 1.2;
const NOTEBOOK_NUMBER_SIZE = 21;
const REGULAR_FONT = 'PretendardJP-Regular';
const STRONG_FONT = 'PretendardJP-SemiBold';
export const CELL_MARGIN = 1.5;

// The width in em that a line must hold: 憲法記念日, or "Butsumetsu".
const LABEL_WIDTHS_IN_EM = { ja: 4.7, en: 5.4 };
const FOUR_KANJI_WIDTH_IN_EM = 4.2;

function getMetrics(cellStyle, { width, rowHeight, fontScale, language }) {
  const base = rowHeight >= MIN_REGULAR_ROW_HEIGHT ? REGULAR_METRICS : COMPACT_METRICS;
  const scale = rowHeight >= MIN_SCALED_ROW_HEIGHT ? Math.min(fontScale, MAX_FONT_SCALE) : 1;
  const labelWidth = width / DAYS_PER_WEEK - 2 * (CELL_MARGIN + 1);
  return {
    ...base,
    numberSize: cellStyle.showsFirstLine
      ? Math.min(NOTEBOOK_NUMBER_SIZE, base.numberSize)
      : Math.round(base.numberSize * scale),
    lineHeight: Math.round(base.lineHeight * scale),
    isJapanese: language === 'ja',
    labelFontSize: Math.min(fontSize.cell * scale, labelWidth / LABEL_WIDTHS_IN_EM[language]),
  };
}

function createStyles(cellStyle, colors, metrics) {
  const { paddingTop, numberSize, lineHeight, labelFontSize, isJapanese } = metrics;
  const cell = {
    flex: 1,
    margin: CELL_MARGIN,
    paddingTop,
    borderRadius: cellStyle.isRounded ? radius.thumbnail : 0,
    borderWidth: cellStyle.hasOutline ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors[cellStyle.fillColor],
  };
  const number = {
    alignSelf: cellStyle.showsFirstLine ? 'flex-start' : 'center',
    minWidth: numberSize,
    lineHeight: numberSize,
    textAlign: 'center',
    fontFamily: cellStyle.hasLargeNumber ? REGULAR_FONT : STRONG_FONT,
    fontSize: Math.round(numberSize / 2) + (cellStyle.hasLargeNumber ? 5 : 2),
  };
  const label = {
    lineHeight,
    textAlign: cellStyle.showsFirstLine ? 'left' : 'center',
    fontFamily: REGULAR_FONT,
    fontSize: labelFontSize,
    letterSpacing: isJapanese ? 0 : -0.25,
  };
  // These wrap 勤労感謝の日 before の日, and keep "Thanksgiving" on one line.
  const longLabel = isJapanese
    ? { alignSelf: number.alignSelf, maxWidth: labelFontSize * FOUR_KANJI_WIDTH_IN_EM }
    : { letterSpacing: -0.5 };
  return StyleSheet.create({
    row: { flex: 1, flexDirection: 'row' },
    cell,
    entryCell: {
      ...cell,
      backgroundColor: colors[cellStyle.entryFillColor ?? cellStyle.fillColor],
    },
    blankCell: { ...cell, opacity: 0 },
    textNumber: { ...number, color: colors.text },
    holidayNumber: { ...number, color: colors.holiday },
    saturdayNumber: { ...number, color: colors.saturday },
    todayNumber: {
      ...number,
      color: colors.onAccent,
      backgroundColor: colors.accent,
      borderRadius: numberSize / 2,
      overflow: 'hidden',
    },
    rokuyo: { ...label, color: colors.textMuted },
    taian: { ...label, color: colors.accent, fontFamily: STRONG_FONT },
    holiday: { ...label, color: colors.holiday },
    longHoliday: { ...label, ...longLabel, color: colors.holiday },
    milestone: { ...label, color: colors.success },
    firstLine: {
      ...label,
      marginTop: 'auto',
      marginBottom: paddingTop / 2,
      paddingVertical: paddingTop / 2,
      paddingLeft: 3,
      borderRadius: 4,
      overflow: 'hidden',
      color: colors.text,
      backgroundColor: colors.accentMuted,
    },
  });
}

/**
 * Returns the options of `calendarStyle`, with the metrics and the styles of its cells. Cells
 * share these styles, which avoids resolving class names in each of them.
 */
export function createGridAppearance({ calendarStyle, colors, ...layout }) {
  const cellStyle = CELL_STYLES[calendarStyle];
  const metrics = getMetrics(cellStyle, layout);
  const { paddingTop, numberSize, lineHeight, markerHeight } = metrics;
  const { width, rowHeight } = layout;
  const labelHeight = rowHeight - 2 * CELL_MARGIN - paddingTop - numberSize;
  const lineCountAboveMarkers = Math.floor((labelHeight - markerHeight) / lineHeight);
  const markerCenterY = rowHeight - CELL_MARGIN - (markerHeight + paddingTop) / 2 - 1;
  // A first line takes the markers' row. They go above it, or beside the number in a short cell.
  const hasRowAboveFirstLine = lineCountAboveMarkers >= 3;
  return {
    ...cellStyle,
    styles: createStyles(cellStyle, colors, metrics),
    columnWidth: width / DAYS_PER_WEEK,
    rowHeight,
    markerCenterY,
    firstLineMarkerOrigin: hasRowAboveFirstLine
      ? { x: 3 * CELL_MARGIN, y: markerCenterY - lineHeight - paddingTop }
      : { x: CELL_MARGIN + numberSize + 1, y: CELL_MARGIN + paddingTop + numberSize / 2 },
    lineCount: Math.floor(labelHeight / lineHeight),
    lineCountAboveMarkers:
      lineCountAboveMarkers - (cellStyle.showsFirstLine && hasRowAboveFirstLine ? 1 : 0),
  };
}
