const { generateContent } = require('./licenses');
const { dependencies } = require('../../package.json');

const { libraries, paragraphs } = JSON.parse(generateContent());
const names = libraries.map(({ name }) => name);

function getLicenseText(name) {
  return libraries[names.indexOf(name)].paragraphIndexes
    .map((index) => paragraphs[index])
    .join('\n');
}

test('lists every production dependency except the development client', () => {
  expect(Object.keys(dependencies).filter((name) => !names.includes(name))).toEqual([
    'expo-dev-client',
  ]);
});

test.each([
  ['Pretendard JP', 'SIL OPEN FONT LICENSE'],
  ['@tiptap/core', 'Tiptap GmbH'],
  ['prosemirror-view', 'Marijn Haverbeke'],
  ['@react-native/virtualized-lists', 'Meta Platforms'],
  ['@jsamr/counter-style', 'Permission is hereby granted'],
])('includes the licence of %s', (name, expectedText) => {
  expect(getLicenseText(name)).toContain(expectedText);
});

test.each(['@expo/cli', '@babel/core', 'jest', 'lightningcss'])(
  'omits the build tool %s',
  (name) => {
    expect(names).not.toContain(name);
  },
);
