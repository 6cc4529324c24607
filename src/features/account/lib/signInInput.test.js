import { parseCode, parseEmail } from './signInInput';

test.each([
  [' User@Example.com ', 'user@example.com'],
  ['ｕｓｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ　', 'user@example.com'],
  ['a..b.@example.ne.jp', 'a..b.@example.ne.jp'],
])('parseEmail normalizes %j', (input, expectedEmail) => {
  expect(parseEmail(input)).toBe(expectedEmail);
});

test.each(['', 'user', 'user@example', 'a b@example.com', 'a@b@example.com', 'ゆ@example.com'])(
  'parseEmail rejects %j',
  (input) => {
    expect(() => parseEmail(input)).toThrow('email must have the form');
  },
);

test.each([
  '012345',
  '０１２３４５',
  '012 345',
  ' 012-345\n',
  'Code: 012345 (valid for 10 minutes)',
])('parseCode reads %j', (input) => {
  expect(parseCode(input)).toBe('012345');
});

test.each(['', '12345', '1234567', 'abcdef'])('parseCode rejects %j', (input) => {
  expect(() => parseCode(input)).toThrow('code must have 6 digits');
});
