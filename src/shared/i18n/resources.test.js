import { resources } from './resources';

/** Maps each key, without its plural suffix, to the names of its placeholders other than count. */
function collectPlaceholders(translations, prefix = '', placeholders = {}) {
  for (const [key, value] of Object.entries(translations)) {
    if (typeof value === 'string') {
      const names = [...value.matchAll(/{{(\w+)/g)].map(([, name]) => name);
      placeholders[prefix + key.replace(/_(one|other)$/, '')] = new Set(
        names.filter((name) => name !== 'count'),
      );
    } else {
      collectPlaceholders(value, `${prefix}${key}.`, placeholders);
    }
  }
  return placeholders;
}

test('has the same keys and placeholders in Japanese and English', () => {
  expect(collectPlaceholders(resources.ja)).toEqual(collectPlaceholders(resources.en));
});

test('defines each error code in one namespace', () => {
  const codes = Object.values(resources.en).flatMap(({ errors = {} }) => Object.keys(errors));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
