import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Mascot } from '../../../shared/components/Mascot';
import { PhotoThumbnail } from '../../../shared/components/PhotoThumbnail';
import { Typography } from '../../../shared/components/Typography';
import { ThemeScope } from '../../../shared/styles/theme';
import { formatContentCounts } from '../lib/bookHtml';
import { formatPeriod } from '../lib/bookPeriod';

/** A miniature of the cover, above what the period holds. */
export function CoverPreview({ title, period, summary }) {
  const { t, i18n } = useTranslation('book');
  const miniatureTextProps = {
    allowFontScaling: false,
    numberOfLines: 2,
    className: 'text-center',
  };
  return (
    <View className="items-center gap-3">
      <ThemeScope name="light" aria-hidden>
        <View className="h-[212px] w-[150px] rounded-md border border-border bg-white p-2.5">
          <View className="flex-1 items-center justify-center gap-1 border border-accent px-1.5">
            <Typography variant="caption" isStrong {...miniatureTextProps}>
              {title}
            </Typography>
            <Typography variant="cell" color="accent" {...miniatureTextProps}>
              {formatPeriod(period, i18n.language, t)}
            </Typography>
            {summary.firstPhotoId ? (
              <PhotoThumbnail photoId={summary.firstPhotoId} className="mt-2 h-20 w-[108px]" />
            ) : (
              <Mascot pose={summary.entryCount > 0 ? 'happy' : 'sleeping'} size={84} />
            )}
          </View>
        </View>
      </ThemeScope>
      <Typography
        accessibilityLiveRegion="polite"
        variant="label"
        color="textMuted"
        className="text-center"
      >
        {summary.entryCount > 0 ? formatContentCounts(summary, t) : t('emptyPeriod')}
      </Typography>
    </View>
  );
}
