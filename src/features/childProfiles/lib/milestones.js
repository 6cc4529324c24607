import { getMonthAnniversary } from './age';
import { formatChildLabel } from './ageLabels';
import { addDays, getMonth, parseDate } from '../../../shared/lib/dates';

const HALF_COMING_OF_AGE_YEAR_COUNT = 10;

/** Returns the milestones that occur once, and the birthday in `year`. */
function listMilestoneDates(birthDate, year) {
  const yearCount = year - parseDate(birthDate).year;
  return [
    { kind: 'birth', date: birthDate },
    // The 7th and the 100th day, counting the birth date as day 1.
    { kind: 'oshichiya', date: addDays(birthDate, 6) },
    { kind: 'okuizome', date: addDays(birthDate, 99) },
    { kind: 'halfBirthday', date: getMonthAnniversary(birthDate, 6) },
    {
      kind: 'halfComingOfAge',
      date: getMonthAnniversary(birthDate, HALF_COMING_OF_AGE_YEAR_COUNT * 12),
    },
    ...(yearCount > 0
      ? [{ kind: 'birthday', date: getMonthAnniversary(birthDate, yearCount * 12) }]
      : []),
  ];
}

/**
 * Returns the children's milestones in `month` as `{id, date, title, label}`. `label` is `title`
 * with the child's name where that is needed.
 */
export function listMilestones(childProfiles, month, t) {
  return childProfiles.flatMap(({ id, name, birthDate }) =>
    listMilestoneDates(birthDate, parseDate(month).year)
      .filter(({ date }) => getMonth(date) === month)
      .map(({ kind, date }) => {
        const title = t(`childProfiles:milestones.${kind}`);
        const label = formatChildLabel(childProfiles, name, title);
        return { id: `${id}:${kind}`, date, title, label };
      }),
  );
}
