const dayjs = require('dayjs');

const { completeSignIn, createEmail } = require('./support/account');
const { drawStroke } = require('./support/drawing');
const { test, expect } = require('./support/fixtures');
const { getBody } = require('./support/notes');
const { addLibraryPhotos } = require('./support/photos');
const { signIn: signInLabels } = require('../src/shared/i18n/locales/ja/account.json');

const DAILY_TEXTS = [
  '退院した。',
  '初めての沐浴。',
  'よく寝た。',
  '夜に少し熱。',
  '熱が下がった。',
  '初めて笑った。',
  'ベビーカーで散歩。',
];

test.use({ locale: 'ja-JP' });

function translateSignInLabel(key) {
  return signInLabels[key.replace('account:signIn.', '')];
}

async function writeWeek(app) {
  for (const text of DAILY_TEXTS) {
    await app.page.clock.fastForward('24:00:00');
    await app.pressButton('今日の日記, どんな一日でしたか？');
    await app.getControl('textbox', '日記の本文').fill(text);
    await app.pressButton('戻る');
    await expect(app.getControl('button', `今日の日記, ${text}`)).toBeVisible();
  }
  await app.pressButton('今日の日記を書く');
  await addLibraryPhotos(app, 2, '写真を選ぶ');
  await app.pressButton('手書き');
  await drawStroke(app, [
    [40, 40],
    [120, 90],
  ]);
  await app.pressButton('完了');
}

async function deleteAndRestoreOpenEntry(app) {
  await app.pressButton('削除');
  await app.pressButton('ゴミ箱');
  await app.pressButton(/あと30日/);
  await app.pressButton('復元する');
  await expect(app.getText('ゴミ箱は空です')).toBeVisible();
  await app.pressButton('戻る');
}

async function writeNoteInNewFolder(app) {
  await app.openTab('ノート');
  await app.pressButton('ノートを書く');
  await app.getControl('textbox', 'タイトル').fill('健診の持ち物');
  await getBody(app).fill('母子手帳とベビーカー');
  await app.pressButton('フォルダに移動、フォルダなし');
  await app.pressButton('新しいフォルダ');
  await app.getControl('textbox', 'フォルダ名').fill('育児');
  await app.pressButton('作成');
  await expect(app.getControl('button', 'フォルダに移動、育児')).toBeVisible();
  await app.pressButton('戻る');
}

test('a first week in Japanese reaches a second device', async ({ app, secondApp, backend }) => {
  const email = createEmail();
  // The week ends near the real date, because the server checks the purchase against its own clock.
  await app.launch({ time: `${dayjs().subtract(7, 'day').format('YYYY-MM-DD')}T12:00:00+09:00` });
  await writeWeek(app);
  await deleteAndRestoreOpenEntry(app);
  await writeNoteInNewFolder(app);
  await app.openTab('設定');
  await app.pressButton('プレミアム');
  await app.pressButton('サインインして登録');
  await completeSignIn({ app, backend, t: translateSignInLabel }, email);
  await app.pressButton('プレミアムに登録');
  await expect(app.getText('バックアップ済み')).toBeVisible();

  await secondApp.launch();
  await secondApp.openTab('設定');
  await secondApp.pressButton('アカウントとバックアップ');
  await secondApp.pressButton('サインイン');
  await completeSignIn({ app: secondApp, backend, t: translateSignInLabel }, email);
  await secondApp.pressButton('この端末に復元');
  await secondApp.pressButton('このバックアップを復元');
  await secondApp.pressButton('復元する');
  await secondApp.pressButton('カレンダーを開く');
  await secondApp.pressButton('検索');
  await secondApp.getControl('searchbox', '検索').fill('ﾍﾞﾋﾞｰｶｰ');

  await expect(secondApp.getText('日記・1件')).toBeVisible();
  await expect(secondApp.getText('ノート・1件')).toBeVisible();
  const library = await secondApp.dumpLibrary();
  expect(library.records.entry).toHaveLength(7);
  expect(library).toEqual(await app.dumpLibrary());
});
