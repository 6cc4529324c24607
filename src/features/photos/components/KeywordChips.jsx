import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { KeywordSheet } from './KeywordSheet';
import { Chip } from '../../../shared/components/Chip';
import { Typography } from '../../../shared/components/Typography';
import { showToast } from '../../../shared/stores/toastStore';
import { useAddKeywords, useRemoveKeyword } from '../queries/photoQueries';

const MAX_HEIGHT_FRACTION = 0.21;

export function KeywordChips({ photo }) {
  const { t } = useTranslation('photos');
  const { height: windowHeight } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addition = useAddKeywords();
  const removal = useRemoveKeyword({
    onSuccess: (_, { photoId, keyword }) =>
      showToast(t('keywords.removed', { keyword }), {
        label: t('undo'),
        onPress: () => addition.mutate({ photoId, keywords: [keyword] }),
      }),
  });

  return (
    <View>
      <Typography variant="caption" color="textMuted" isStrong className="px-1 pb-0.5">
        {t('keywords.title')}
      </Typography>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight: windowHeight * MAX_HEIGHT_FRACTION }}
        contentContainerClassName="flex-row flex-wrap gap-x-2"
      >
        {photo.keywords.map((keyword) => (
          <Chip
            key={keyword}
            size="large"
            label={keyword}
            accessibilityLabel={t('keywords.remove', { keyword })}
            trailingIcon={X}
            onPress={() => removal.mutate({ photoId: photo.id, keyword })}
          />
        ))}
        <Chip
          size="large"
          label={t('keywords.add')}
          accessibilityLabel={t('keywords.addTitle')}
          icon={Plus}
          isOutlined
          onPress={() => setIsSheetOpen(true)}
        />
      </ScrollView>
      <KeywordSheet photo={photo} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}
