import { useTranslation } from 'react-i18next';

import { LinkRow } from './LinkRow';
import { useTrashItemCount } from '../queries/settingsQueries';

export function TrashRow() {
  const { t } = useTranslation('settings');
  const { data: count } = useTrashItemCount();
  return <LinkRow routeName="Trash" value={count ? t('trashCount', { count }) : undefined} />;
}
