import PenLine from 'lucide-react-native/icons/pen-line';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { PhotoThumbnail } from '../../../shared/components/PhotoThumbnail';
import { Typography } from '../../../shared/components/Typography';

export const NoteCard = memo(function NoteCard({ summary, editTimeLabel, onOpen }) {
  const { t } = useTranslation('notes');
  const { id, excerpt, photoId, hasDrawing } = summary;
  const title = summary.title || t('untitledNote');
  const details = [excerpt, hasDrawing && t('handwriting'), editTimeLabel];
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={details.filter(Boolean).join(', ')}
      onPress={() => onOpen(id)}
      className="mx-screenMargin mb-3 flex-row items-center gap-3 rounded-card bg-surface px-gutter py-3.5 active:opacity-70"
    >
      <View className="flex-1 gap-1">
        <Typography variant="heading" numberOfLines={1}>
          {title}
        </Typography>
        {excerpt ? (
          <Typography variant="label" color="textMuted" numberOfLines={2}>
            {excerpt}
          </Typography>
        ) : null}
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Typography variant="caption" color="textMuted">
            {editTimeLabel}
          </Typography>
          {hasDrawing && (
            <View className="flex-row items-center gap-1">
              <Icon icon={PenLine} color="textMuted" size={12} />
              <Typography variant="caption" color="textMuted">
                {t('handwriting')}
              </Typography>
            </View>
          )}
        </View>
      </View>
      {photoId ? (
        <PhotoThumbnail photoId={photoId} className="h-[72px] w-[72px] rounded-thumbnail" />
      ) : null}
    </Pressable>
  );
});
