import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StepLayout } from './StepLayout';
import { Button } from '../../../shared/components/Button';
import { CenteredMessage } from '../../../shared/components/CenteredMessage';
import { ListSection } from '../../../shared/components/ListSection';
import { Mascot } from '../../../shared/components/Mascot';
import { Typography } from '../../../shared/components/Typography';
import { getErrorMessage } from '../../../shared/i18n';
import { IconSummary } from '../../account/components/IconSummary';

const FORMAT_ICONS = { koyomi: CalendarDays, dayOne: BookOpen };

/** `error` is why the last picked file could not be read. */
export function ImportIntroduction({ pickTask, error }) {
  const { t } = useTranslation('archive');
  const label = t(error ? 'import.chooseAnother' : 'import.choose');
  return (
    <StepLayout
      actions={<Button label={label} isLoading={pickTask.isPending} onPress={pickTask.startTask} />}
    >
      <View role={error ? 'alert' : undefined} className="items-center gap-2 px-2 py-2">
        <Mascot pose={error ? 'worried' : 'happy'} size={112} />
        <Typography role="heading" variant="title" className="text-center">
          {t(error ? 'import.unreadable' : 'import.headline')}
        </Typography>
        <CenteredMessage
          message={
            error ? getErrorMessage(error, t('import.readFailed')) : t('import.introduction')
          }
        />
      </View>
      <ListSection title={t('import.formatsTitle')}>
        {Object.entries(FORMAT_ICONS).map(([format, icon]) => (
          <View key={format} className="px-gutter py-3">
            <IconSummary
              icon={icon}
              title={t(`import.formats.${format}.name`)}
              description={t(`import.formats.${format}.description`)}
            />
          </View>
        ))}
      </ListSection>
    </StepLayout>
  );
}
