import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { Skeleton } from '../../../shared/components/Skeleton';
import { useAutosave } from '../../../shared/hooks/useAutosave';
import { EntryEditor } from '../components/EntryEditor';
import { useEntrySession } from '../queries/entryQueries';

export function DayEntryScreen({ route }) {
  const { date } = route.params;
  const autosave = useAutosave();
  const sessionQuery = useEntrySession(date, autosave);

  return (
    <Screen background="surface" hasBottomInset={false}>
      {!sessionQuery.data && <NavigationHeader />}
      <QueryContent
        query={sessionQuery}
        skeleton={<Skeleton rowCount={6} rowClassName="h-5 rounded-full" />}
      >
        {(session) => (
          <EntryEditor key={session.id} date={date} session={session} autosave={autosave} />
        )}
      </QueryContent>
    </Screen>
  );
}
