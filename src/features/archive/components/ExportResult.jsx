import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { StatusCard } from './StatusCard';
import { StepLayout } from './StepLayout';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/ListSection';
import { Notice } from '../../../shared/components/Notice';
import { formatByteCount } from '../lib/formatByteCount';

function NextStepButton({ parts, onShare }) {
  const { t } = useTranslation('archive');
  const navigation = useNavigation();
  const index = parts.findIndex((part) => !part.isShared);
  if (index === -1) return <Button label={t('done')} onPress={navigation.goBack} />;
  const label =
    parts.length > 1
      ? t('export.sharePart', { number: index + 1, total: parts.length })
      : t('export.share');
  return <Button icon={Share} label={label} onPress={() => onShare(parts[index])} />;
}

export function ExportResult({ counts, parts, onShare }) {
  const { t } = useTranslation('archive');
  const missingPhotoCount = parts.reduce((sum, part) => sum + part.missingPhotoCount, 0);
  return (
    <StepLayout actions={<NextStepButton parts={parts} onShare={onShare} />}>
      <StatusCard
        icon={CircleCheck}
        color="success"
        title={t('export.ready')}
        description={t('export.readyHint')}
        counts={counts}
      />
      {missingPhotoCount > 0 && (
        <Notice
          icon={CircleAlert}
          message={t('export.missingPhotos', { count: missingPhotoCount })}
        />
      )}
      <ListSection
        title={t('export.files', { count: parts.length })}
        footer={parts.length > 1 && t('export.partsHint')}
      >
        {parts.map((part) => (
          <ListRow
            key={part.path}
            label={part.fileName}
            description={t(part.isShared ? 'export.sharedSize' : 'export.unsharedSize', {
              size: formatByteCount(part.byteCount),
            })}
            hasChevron={false}
            onPress={() => onShare(part)}
          >
            <Icon icon={Share} color="textMuted" size={18} />
          </ListRow>
        ))}
      </ListSection>
    </StepLayout>
  );
}
