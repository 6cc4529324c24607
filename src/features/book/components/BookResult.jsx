import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/ListSection';
import { Notice } from '../../../shared/components/Notice';
import { Typography } from '../../../shared/components/Typography';
import { useServices } from '../../../shared/hooks/useServices';
import { runWithSystemInterface } from '../../../shared/lib/systemInterface';
import { showErrorToast } from '../../../shared/stores/toastStore';
import { formatPeriod } from '../lib/bookPeriod';

export function BookResult({ book: { volumes, skippedPhotoCount, areHolidaysMissing }, onReset }) {
  const { t, i18n } = useTranslation('book');
  const { sharing } = useServices();

  function shareVolume({ uri }) {
    runWithSystemInterface(() => sharing.shareFile(uri, 'application/pdf')).catch(showErrorToast);
  }

  return (
    <View className="gap-3">
      <Typography
        role="heading"
        accessibilityLiveRegion="polite"
        variant="title"
        className="text-center"
      >
        {t('finished')}
      </Typography>
      {volumes.length === 1 ? (
        <Button icon={Share} label={t('share')} onPress={() => shareVolume(volumes[0])} />
      ) : (
        <ListSection footer={t('volumesFooter', { volumeCount: volumes.length })}>
          {volumes.map((volume) => (
            <ListRow
              key={volume.uri}
              label={t('shareVolume', { volumeNumber: volume.volumeNumber })}
              description={formatPeriod(volume.period, i18n.language, t)}
              hasChevron={false}
              onPress={() => shareVolume(volume)}
            >
              <Icon icon={Share} />
            </ListRow>
          ))}
        </ListSection>
      )}
      {skippedPhotoCount > 0 && (
        <Notice icon={ImageOff} message={t('skippedPhotos', { count: skippedPhotoCount })} />
      )}
      {areHolidaysMissing && (
        <Notice icon={CloudOff} tone="neutral" message={t('holidaysMissing')} />
      )}
      <Button variant="text" label={t('makeAnother')} onPress={onReset} />
    </View>
  );
}
