import { escapeMarkdown } from './markdownText';
import { convertNoteToMarkdown } from './noteMarkdown';

test.each([
  ['headings', '<h2>A</h2><h3>B</h3><p>c</p>', '## A\n\n### B\n\nc'],
  ['emphasis', '<p><strong>a</strong> and <em>b</em> <u>c</u></p>', '**a** and *b* <u>c</u>'],
  ['bold punctuation', '<p><strong>「太字」</strong>です</p>', '<strong>「太字」</strong>です'],
  ['line breaks', '<p>a<br>b</p>', 'a  \nb'],
  ['numbered lists', '<ol start="9"><li><p>a</p></li><li><p>b</p></li></ol>', '9. a\n10. b'],
  ['nested lists', '<ul><li><p>a</p><ul><li><p>b</p></li></ul></li></ul>', '- a\n\n  - b'],
  [
    'task lists',
    '<ul><li data-checked="true"><p>a</p></li><li data-checked="false"><p>b</p></li></ul>',
    '- [x] a\n- [ ] b',
  ],
  ['photos', '<p>a</p><img data-photo-id="1"><p>b</p>', 'a\n\n![](1.jpg)\n\nb'],
  ['entities', '<p>&lt;script&gt; &amp; *</p>', '\\<script> & \\*'],
])('converts %s', (_, bodyHtml, expectedMarkdown) => {
  expect(convertNoteToMarkdown(bodyHtml, (id) => `![](${id}.jpg)`)).toBe(expectedMarkdown);
});

test.each([
  ['![](http://example.com)', '!\\[\\](http://example.com)'],
  ['# 1', '\\# 1'],
  ['1. 36.5℃', '1\\. 36.5℃'],
  ['a\n---', 'a  \n\\---'],
  ['&amp;', '\\&amp;'],
  ['    a', '\u00a0\u00a0\u00a0\u00a0a'],
])('escapes the text %j', (text, expectedMarkdown) => {
  expect(escapeMarkdown(text)).toBe(expectedMarkdown);
});
