import { assert, integer, property } from 'fast-check';

import { getAge, getMonthAnniversary } from './age';
import { formatAge, getAgeLabels } from './ageLabels';
import { createTranslator } from '../../../../dev/testing/translation';
import { addDays } from '../../../shared/lib/dates';

const t = createTranslator('ja');
const HANA = { id: 'hana', name: 'はな', birthDate: '2023-04-01' };
const SORA = { id: 'sora', name: 'そら', birthDate: '2026-11-05' };

test.each([
  ['2026-11-05', '2026-11-04', null],
  ['2026-11-05', '2026-11-05', '生後0日'],
  ['2026-11-05', '2026-11-17', '生後12日'],
  ['2026-11-05', '2026-12-05', '生後1か月'],
  ['2025-07-01', '2026-06-30', '生後11か月'],
  ['2025-07-01', '2026-07-01', '1歳'],
  ['2025-07-01', '2026-11-03', '1歳4か月'],
  ['2026-01-31', '2026-02-27', '生後27日'],
  ['2026-01-31', '2026-02-28', '生後1か月'],
  ['2026-01-31', '2026-03-30', '生後1か月'],
  ['2026-01-31', '2026-03-31', '生後2か月'],
  ['2024-02-29', '2025-02-27', '生後11か月'],
  ['2024-02-29', '2025-02-28', '1歳'],
  ['2024-02-29', '2028-02-28', '3歳11か月'],
  ['2024-02-29', '2028-02-29', '4歳'],
])('formats the age of a child born %s on %s as %s', (birthDate, date, expectedAge) => {
  expect(formatAge(birthDate, date, t)).toBe(expectedAge);
});

test.each([
  ['2024-01-02', '1 day old'],
  ['2024-03-01', '2 months old'],
  ['2025-05-01', '1 year 4 months'],
  ['2026-02-01', '2 years 1 month'],
])('uses English plurals on %s', (date, expectedAge) => {
  expect(formatAge('2024-01-01', date, createTranslator('en'))).toBe(expectedAge);
});

test('completes a month exactly on its anniversary', () => {
  assert(
    property(
      integer({ min: 0, max: 1461 }),
      integer({ min: 1, max: 240 }),
      (offset, monthCount) => {
        const birthDate = addDays('2020-01-01', offset);
        const anniversary = getMonthAnniversary(birthDate, monthCount);

        expect(getAge(birthDate, anniversary).monthCount).toBe(monthCount);
        expect(getAge(birthDate, addDays(anniversary, -1)).monthCount).toBe(monthCount - 1);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('omits the name of an only child', () => {
  expect(getAgeLabels([SORA], '2026-11-17', t)).toEqual([{ id: 'sora', label: '生後12日' }]);
});

test('names each of several children', () => {
  const labels = getAgeLabels([HANA, SORA], '2026-11-17', t).map(({ label }) => label);

  expect(labels).toEqual(['はな · 3歳7か月', 'そら · 生後12日']);
});

test('omits a child who is not born yet', () => {
  expect(getAgeLabels([HANA, SORA], '2026-11-04', t)).toMatchObject([{ id: 'hana' }]);
});
