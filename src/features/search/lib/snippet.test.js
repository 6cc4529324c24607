import { buildSnippet } from './snippet';
import { splitSearchTerms } from '../../../shared/lib/searchText';

function formatSnippet(text, query) {
  const segments = buildSnippet(text, splitSearchTerms(query));
  return segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join('');
}

test.each([
  ['朝から動物園へ', '動物園', '朝から[動物園]へ'],
  ['ｚｏｏとZoo', 'ZOO', '[ｚｏｏ]と[Zoo]'],
  ['ﾊﾟﾊﾟとｶﾞｯｺｳへ', 'がっこう', 'ﾊﾟﾊﾟと[ｶﾞｯｺｳ]へ'],
  ['㍻の公園', '公園', '㍻の[公園]'],
  ['🌸🌸満開', '満開', '🌸🌸[満開]'],
  ['公園で\n散歩', '散歩 公園', '[公園]で [散歩]'],
  ['Park walk', 'zoo', 'Park walk'],
  ['', 'zoo', ''],
])('highlights %j for %j as %j', (text, query, expectedSnippet) => {
  expect(formatSnippet(text, query)).toBe(expectedSnippet);
});

test('starts shortly before a match that is far into the text', () => {
  expect(formatSnippet(`${'あ'.repeat(500)}熱`, '熱')).toBe('…ああああああああ[熱]');
});

test('ends with an ellipsis when the text continues', () => {
  expect(formatSnippet(`熱${'あ'.repeat(500)}`, '熱')).toBe(`[熱]${'あ'.repeat(99)}…`);
});
