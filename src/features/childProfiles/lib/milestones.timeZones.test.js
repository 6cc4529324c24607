import { listMilestones } from './milestones';
import { createTranslator } from '../../../../dev/testing/translation';

function listMilestoneTexts(birthDate, month) {
  const childProfiles = [{ id: 'hana', name: 'はな', birthDate }];
  return listMilestones(childProfiles, month, createTranslator('ja')).map(
    ({ date, label }) => `${date} ${label}`,
  );
}

test('counts the birth date as day 1 of お七夜', () => {
  expect(listMilestoneTexts('2026-01-01', '2026-01')).toEqual([
    '2026-01-01 誕生',
    '2026-01-07 お七夜',
  ]);
});

test('counts the birth date as day 1 of お食い初め', () => {
  expect(listMilestoneTexts('2026-01-01', '2026-04')).toEqual(['2026-04-10 お食い初め']);
});

test('marks the half birthday on the last day of a shorter month', () => {
  expect(listMilestoneTexts('2025-08-31', '2026-02')).toEqual(['2026-02-28 ハーフバースデー']);
});

test.each([
  ['2025-02', '2025-02-28 誕生日'],
  ['2028-02', '2028-02-29 誕生日'],
])('marks a February 29 birthday in %s', (month, expectedText) => {
  expect(listMilestoneTexts('2024-02-29', month)).toEqual([expectedText]);
});

test('marks 1/2成人式 on the tenth birthday', () => {
  expect(listMilestoneTexts('2016-11-20', '2026-11')).toEqual([
    '2026-11-20 1/2成人式',
    '2026-11-20 誕生日',
  ]);
});

test('marks no birthday before the birth', () => {
  expect(listMilestoneTexts('2026-11-20', '2025-11')).toEqual([]);
});
