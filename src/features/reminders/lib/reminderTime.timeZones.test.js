import { getDefaultTime } from './reminderTime';

test.each([
  ['09:00', '09:30'],
  ['09:24', '09:30'],
  ['09:28', '10:00'],
  ['23:40', '23:59'],
])('at %s suggests %s for today', (currentTime, expectedTime) => {
  jest.useFakeTimers({ now: new Date(`2026-11-17T${currentTime}`) });

  expect(getDefaultTime('2026-11-17')).toBe(expectedTime);
});

test('suggests 09:00 for a later date', () => {
  jest.useFakeTimers({ now: new Date('2026-11-17T23:40') });

  expect(getDefaultTime('2026-11-18')).toBe('09:00');
});
