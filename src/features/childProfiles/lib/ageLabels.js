import { getAge } from './age';

/** Returns a text such as 生後12日 or 1歳4か月, or null before `birthDate`. */
export function formatAge(birthDate, date, t) {
  const age = getAge(birthDate, date);
  if (!age) return null;
  if (age.monthCount === 0) return t('childProfiles:age.days', { count: age.dayCount });
  if (age.monthCount < 12) return t('childProfiles:age.months', { count: age.monthCount });
  const yearCount = Math.floor(age.monthCount / 12);
  const monthCount = age.monthCount % 12;
  if (monthCount === 0) return t('childProfiles:age.years', { count: yearCount });
  return t('childProfiles:age.yearsAndMonths', {
    count: yearCount,
    months: t('childProfiles:age.monthPart', { count: monthCount }),
  });
}

/** Adds the child's `name` to `label` if there are several children to tell apart. */
export function formatChildLabel(childProfiles, name, label) {
  return childProfiles.length > 1 ? `${name} · ${label}` : label;
}

/** Returns `{id, label}` for each child that is born by `date`. */
export function getAgeLabels(childProfiles, date, t) {
  return childProfiles.flatMap(({ id, name, birthDate }) => {
    const age = formatAge(birthDate, date, t);
    return age ? [{ id, label: formatChildLabel(childProfiles, name, age) }] : [];
  });
}
