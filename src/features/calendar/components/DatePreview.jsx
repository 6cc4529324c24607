import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { PhotoThumbnail } from '../../../shared/components/PhotoThumbnail';
import { Typography } from '../../../shared/components/Typography';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { getMonth } from '../../../shared/lib/dates';
import { spacing } from '../../../shared/styles/tokens';
import { useDayContext } from '../hooks/useDayContext';
import { buildCalendarDay } from '../lib/calendarDays';
import { describeEntry } from '../lib/entryDescription';

const CARD_WIDTH = 276;
const CARD_GAP = 8;
const MOVE_ANIMATION = { duration: 120 };
const SHADOW_STYLE = { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.22)' };

function CardText(props) {
  // The card must fit between the top of the screen and the first row.
  return <Typography variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2} {...props} />;
}

function PreviewCard({ date }) {
  const { t } = useTranslation('calendar');
  const { formatDate } = useDateFormat();
  const day = buildCalendarDay(date, useDayContext(getMonth(date)));
  const { entry, holidayName } = day;
  const eventNames = [holidayName, ...day.milestones.map(({ label }) => label)].filter(Boolean);
  return (
    <View
      className="flex-row items-center gap-3 rounded-card border border-border bg-surface p-2.5"
      style={SHADOW_STYLE}
    >
      {entry?.photoId ? (
        <PhotoThumbnail photoId={entry.photoId} className="h-16 w-16 rounded-thumbnail" />
      ) : null}
      <View className={`flex-1 ${entry?.photoId ? '' : 'px-1.5'}`}>
        <View className="flex-row items-center gap-1.5">
          <CardText isStrong>{formatDate(date, 'monthDayWeekday')}</CardText>
          <CardText variant="caption" color="textMuted" className="shrink">
            {day.rokuyoLabel}
          </CardText>
        </View>
        {eventNames.length > 0 && (
          <CardText variant="caption" color={holidayName ? 'holiday' : 'success'}>
            {eventNames.join(' / ')}
          </CardText>
        )}
        <CardText color={entry ? 'text' : 'textMuted'} numberOfLines={eventNames.length ? 1 : 2}>
          {entry ? describeEntry(entry, t) : t('noEntry')}
        </CardText>
      </View>
    </View>
  );
}

function CellPreview({ cell: { date, frame }, pageSize }) {
  const centeredLeft = frame.left + (frame.width - CARD_WIDTH) / 2;
  const left = clamp(centeredLeft, spacing.gutter, pageSize.width - spacing.gutter - CARD_WIDTH);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(left, MOVE_ANIMATION) },
      { translateY: withTiming(frame.top, MOVE_ANIMATION) },
    ],
  }));
  const originStyle = {
    position: 'absolute',
    bottom: pageSize.height + CARD_GAP,
    width: CARD_WIDTH,
  };
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <View className="absolute rounded-thumbnail border-2 border-accent" style={frame} />
      <Animated.View testID="datePreviewCard" style={[originStyle, offsetStyle]}>
        <PreviewCard date={date} />
      </Animated.View>
    </View>
  );
}

/** Outlines the cell in `store` and shows its card above it, clear of the finger. */
export function DatePreview({ store, pageSize }) {
  const cell = useStore(store, (state) => state.cell);
  return cell && <CellPreview cell={cell} pageSize={pageSize} />;
}
