import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Mascot } from '../../../shared/components/Mascot';
import { PhotoThumbnail } from '../../../shared/components/PhotoThumbnail';
import { Typography } from '../../../shared/components/Typography';
import { parseDate } from '../../../shared/lib/dates';
import { describeEntry } from '../lib/entryDescription';
import { useOnThisDaySummary } from '../queries/calendarQueries';

const LAYOUTS = {
  regular: { className: 'h-20 gap-3 rounded-card px-3', pictureSize: 56, lineCount: 2 },
  compact: {
    className: 'min-h-minTouchTarget gap-2 rounded-button px-1.5',
    pictureSize: 34,
    lineCount: 1,
  },
};

function getCardContent(entry, today, t) {
  if (!entry) {
    return { caption: t('card.todayCaption'), text: t('card.invitation'), routeName: 'DayEntry' };
  }
  const text = describeEntry(entry, t);
  if (entry.date === today) return { caption: t('card.todayCaption'), text, routeName: 'DayEntry' };
  const count = parseDate(today).year - parseDate(entry.date).year;
  return { caption: t('card.yearsAgo', { count }), text, routeName: 'OnThisDay' };
}

/** Shows `today` in an earlier year, or else today's entry, or else an invitation to write one. */
export function OnThisDayCard({ today, isCompact }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { data: entry, isPending } = useOnThisDaySummary(today);
  const { className, pictureSize, lineCount } = isCompact ? LAYOUTS.compact : LAYOUTS.regular;

  if (isPending) return <View className={`flex-1 bg-surfaceMuted ${className}`} />;
  const { caption, text, routeName } = getCardContent(entry, today, t);
  return (
    <Pressable
      role="button"
      aria-label={`${caption}, ${text}`}
      onPress={() => navigation.navigate(routeName, { date: today })}
      className={`flex-1 flex-row items-center bg-surfaceMuted active:opacity-70 ${className}`}
    >
      {entry?.photoId ? (
        <PhotoThumbnail
          photoId={entry.photoId}
          className="rounded-thumbnail"
          style={{ width: pictureSize, height: pictureSize }}
        />
      ) : (
        <Mascot size={pictureSize} />
      )}
      <View className="flex-1">
        <Typography
          variant="caption"
          color="accent"
          isStrong
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {caption}
        </Typography>
        <Typography variant="label" numberOfLines={lineCount} maxFontSizeMultiplier={1.3}>
          {text}
        </Typography>
      </View>
    </Pressable>
  );
}
