import Baby from 'lucide-react-native/icons/baby';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../shared/components/Chip';
import { getMonth } from '../../../shared/lib/dates';
import { getAgeLabels } from '../lib/ageLabels';
import { listMilestones } from '../lib/milestones';
import { useChildProfiles } from '../queries/childProfileQueries';

/** A fragment of chips: each child's age on `date`, then the milestones of that date. */
export function ChildAgeChips({ date }) {
  const { t } = useTranslation();
  const { data: childProfiles = [] } = useChildProfiles();
  const milestones = listMilestones(childProfiles, getMonth(date), t).filter(
    (milestone) => milestone.date === date,
  );
  return (
    <>
      {getAgeLabels(childProfiles, date, t).map(({ id, label }) => (
        <Chip key={id} icon={Baby} label={label} />
      ))}
      {milestones.map(({ id, label }) => (
        <Chip key={id} icon={Star} label={label} color="accent" />
      ))}
    </>
  );
}
