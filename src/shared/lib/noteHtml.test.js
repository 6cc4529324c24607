import { parseNoteHtml } from './noteHtml';

const PHOTO_ID = '11111111-2222-4333-8444-555555555555';

test.each([
  ['<p onclick="run()" style="color:red">Text</p>', '<p>Text</p>'],
  ['<p>A</p><script>run()</script><style>p{}</style>', '<p>A</p>'],
  ['<p><a href="https://example.com">Link</a></p>', '<p>Link</p>'],
  ['<img src="https://example.com/a.png" onerror="run()">', ''],
  [
    `<img data-photo-id="${PHOTO_ID}" src="data:image/jpeg;base64,AAAA">`,
    `<img data-photo-id="${PHOTO_ID}">`,
  ],
  ['<img data-photo-id="../../koyomi.db">', ''],
  ['<svg><script>run()</script></svg><iframe src="x"></iframe><p>A</p>', '<p>A</p>'],
  ['<h1><b>A</b><i>B</i></h1>', '<h2><strong>A</strong><em>B</em></h2>'],
  ['<p>&lt;script&gt; &amp;</p>', '<p>&lt;script&gt; &amp;</p>'],
  ['<p><u>Unclosed', '<p><u>Unclosed</u></p>'],
  [
    '<ul data-type="taskList"><li data-checked="true" data-type="taskItem"><label><input type="checkbox"></label><div><p>A</p></div></li></ul>',
    '<ul data-type="taskList"><li data-type="taskItem" data-checked="true"><p>A</p></li></ul>',
  ],
])('reduces %s to the schema, and is idempotent', (sourceHtml, expectedHtml) => {
  expect(parseNoteHtml(sourceHtml).html).toBe(expectedHtml);
  expect(parseNoteHtml(expectedHtml).html).toBe(expectedHtml);
});

test('gives each block its own line of text', () => {
  expect(parseNoteHtml('<h2>A</h2><ul><li><p>B<br>C</p></li></ul><p>D&amp;E</p>').text).toBe(
    'A\nB\nC\nD&E',
  );
});

test('lists a repeated photo once', () => {
  expect(parseNoteHtml(`<img data-photo-id="${PHOTO_ID}">`.repeat(2)).photoIds).toEqual([PHOTO_ID]);
});
