import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../shared/components/EmptyState';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { Skeleton } from '../../../shared/components/Skeleton';
import { useSessionState } from '../../account/hooks/useAccountSession';
import { RestoreForm } from '../components/RestoreForm';
import { useRestore } from '../hooks/useRestore';
import { useSnapshot } from '../queries/backupQueries';

function RestoreMessage({ name, pose, onAction }) {
  const { t } = useTranslation('backup');
  return (
    <EmptyState
      pose={pose}
      title={t(`restore.${name}.title`)}
      message={t(`restore.${name}.message`)}
      actionLabel={t(`restore.${name}.action`)}
      onAction={onAction}
    />
  );
}

function RestoreContent() {
  const navigation = useNavigation();
  const { token } = useSessionState();
  const snapshotQuery = useSnapshot();
  const restore = useRestore();

  if (restore.isComplete) {
    const openCalendar = () => navigation.popTo('Home', { screen: 'Calendar' });
    return <RestoreMessage name="complete" onAction={openCalendar} />;
  }
  if (!token) {
    return <RestoreMessage name="signedOut" onAction={() => navigation.navigate('SignIn')} />;
  }
  if (snapshotQuery.error?.status === 402) {
    const openPremium = () => navigation.navigate('Premium');
    return <RestoreMessage name="windowEnded" pose="sleeping" onAction={openPremium} />;
  }
  return (
    <QueryContent
      query={snapshotQuery}
      skeleton={<Skeleton rowCount={1} rowClassName="h-40 rounded-card" />}
    >
      {(snapshot) =>
        snapshot ? (
          <RestoreForm snapshot={snapshot} restore={restore} />
        ) : (
          <RestoreMessage name="empty" pose="searching" onAction={navigation.goBack} />
        )
      }
    </QueryContent>
  );
}

export function RestoreScreen() {
  const { t } = useTranslation('backup');
  return (
    <Screen>
      <NavigationHeader title={t('restore.title')} />
      <RestoreContent />
    </Screen>
  );
}
