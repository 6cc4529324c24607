import { useTranslation } from 'react-i18next';

import { Screen } from '../../../shared/components/Screen';
import { TitleHeader } from '../../../shared/components/TitleHeader';
import { NoteList } from '../components/NoteList';
import { SearchButton } from '../components/SearchButton';
import { useNoteCount } from '../queries/noteQueries';

export function NotesScreen() {
  const { t } = useTranslation('notes');
  const { data: count } = useNoteCount(null);
  return (
    <Screen hasBottomInset={false}>
      <TitleHeader
        caption={count === undefined ? ' ' : t('noteCount', { count })}
        title={t('tabs.Notes')}
      >
        <SearchButton />
      </TitleHeader>
      <NoteList
        folderId={null}
        emptyTitle={t('list.emptyTitle')}
        emptyMessage={t('list.emptyMessage')}
      />
    </Screen>
  );
}
