import { allocateLabelLines } from './calendarDays';

const DAY = { rokuyoLabel: '赤口', holidayName: '勤労感謝の日', milestones: [{ title: '誕生日' }] };

test.each([
  [0, { holiday: 1, rokuyo: 0, milestone: 0 }],
  [2, { holiday: 1, rokuyo: 1, milestone: 0 }],
  [3, { holiday: 1, rokuyo: 1, milestone: 1 }],
  [5, { holiday: 2, rokuyo: 1, milestone: 2 }],
])('divides %d lines among the labels by priority', (lineCount, expectedLineCounts) => {
  expect(allocateLabelLines(DAY, lineCount)).toEqual(expectedLineCounts);
});
