import { convertToPlainText } from './dayOneText';

test.each([
  ['escapes', 'Well\\-fed\\. \\(Really\\!\\) C:\\\\diary', 'Well-fed. (Really!) C:\\diary'],
  ['escaped markup', '\\# 1 \\*not italic\\* \\[a\\]\\(b\\)', '# 1 *not italic* [a](b)'],
  ['headings', '# Title\n\n### Part', 'Title\n\nPart'],
  ['emphasis', '**Bold**, *italic*, ***both*** and ==marked==', 'Bold, italic, both and marked'],
  ['emphasis in Japanese', '今日は**「初めて」**の*寝返り*。', '今日は「初めて」の寝返り。'],
  ['links', '[Zoo](https://example.com/a_(b))', 'Zoo (https://example.com/a_(b))'],
  ['bare links', '[https://example\\.com](https://example.com)', 'https://example.com'],
  ['checklists', '- [ ] Milk\n- [X] Eggs', '☐ Milk\n☑ Eggs'],
  ['code', '`**a**`\n\n```\n# b\n```', '**a**\n\n# b'],
  ['attachments', 'a\n\n![](dayone-moment://AB)\n\n![](dayone-moment:/video/CD)\n\nb', 'a\n\nb'],
  ['line separators', 'a\r\nb\u2028c\u200b', 'a\nb\nc'],
])('converts %s', (_, markdown, expectedText) => {
  expect(convertToPlainText(markdown)).toBe(expectedText);
});

test.each([
  '2*3*4 and 2 * 3 * 4',
  'a == b == c',
  'snake_case_name',
  '#hashtag',
  '(*^_^*) (*´ω`*)',
  '*****',
  '- a\n1. b\n> c\n~~d~~',
  '　字下げ',
])('keeps %j', (text) => {
  expect(convertToPlainText(text)).toBe(text);
});
