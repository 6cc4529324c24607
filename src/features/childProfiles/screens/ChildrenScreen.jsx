import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/ListSection';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { Skeleton } from '../../../shared/components/Skeleton';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { useToday } from '../../../shared/hooks/useToday';
import { ChildProfileSheet } from '../components/ChildProfileSheet';
import { useChildProfileForm } from '../hooks/useChildProfileForm';
import { formatAge } from '../lib/ageLabels';
import { useChildProfiles } from '../queries/childProfileQueries';

function ChildProfileList({ childProfiles, onOpenForm }) {
  const { t } = useTranslation('childProfiles');
  const { formatDate } = useDateFormat();
  const today = useToday();

  if (childProfiles.length === 0) {
    return (
      <EmptyState
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        actionLabel={t('add')}
        onAction={onOpenForm}
      />
    );
  }
  return (
    <>
      <ScrollView contentContainerClassName="px-screenMargin py-2">
        <ListSection footer={t('footer')}>
          {childProfiles.map((childProfile) => (
            <ListRow
              key={childProfile.id}
              label={childProfile.name}
              description={formatDate(childProfile.birthDate, 'fullDate')}
              value={formatAge(childProfile.birthDate, today, t) ?? t('notBornYet')}
              onPress={() => onOpenForm(childProfile)}
            />
          ))}
        </ListSection>
      </ScrollView>
      <Button icon={Plus} label={t('add')} onPress={onOpenForm} className="mx-screenMargin my-3" />
    </>
  );
}

export function ChildrenScreen() {
  const { t } = useTranslation('childProfiles');
  const childProfilesQuery = useChildProfiles();
  const form = useChildProfileForm();
  return (
    <Screen>
      <NavigationHeader title={t('title')} />
      <QueryContent query={childProfilesQuery} skeleton={<Skeleton rowCount={2} />}>
        {(childProfiles) => (
          <ChildProfileList childProfiles={childProfiles} onOpenForm={form.openForm} />
        )}
      </QueryContent>
      <ChildProfileSheet form={form} />
    </Screen>
  );
}
