import { filterCountries, getCountryName, listCountries } from './countries';

test.each([
  ['JAPAN', 'JP'],
  ['日本', 'JP'],
  ['ｊｐ', 'JP'],
  ['どいつ', 'DE'],
  ['ﾄﾞｲﾂ', 'DE'],
  ['turkiye', 'TR'],
  [' korea  south ', 'KR'],
])('the query "%s" finds %s', (query, code) => {
  expect(filterCountries(listCountries('en', []), query)).toMatchObject([{ code }]);
});

test('treats a query as literal text', () => {
  expect(filterCountries(listCountries('en', []), '.*')).toEqual([]);
});

test('lists pinned countries first and the others by name', () => {
  const names = listCountries('en', ['US', 'JP']).map(({ en }) => en);

  expect(names.slice(0, 3)).toEqual(['Japan', 'United States', 'Afghanistan']);
});

test('names an unlisted country by its code', () => {
  expect(getCountryName('ZZ', 'ja')).toBe('ZZ');
});
