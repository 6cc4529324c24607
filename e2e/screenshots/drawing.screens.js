const { test, expect } = require('./fixtures');
const { createSampleDrawing } = require('../../dev/sample/drawings');
const { createRandom } = require('../../dev/sample/random');
const { drawStroke, getCanvas, openDrawingMode } = require('../support/drawing');

const OWNER = { type: 'entry', date: '2026-11-17' };
// 日, as sparsely sampled as a fast finger leaves it.
const KANJI_STROKES = [
  [
    [40, 215],
    [41, 250],
    [40, 285],
  ],
  [
    [40, 216],
    [62, 214],
    [84, 214],
    [85, 250],
    [83, 287],
  ],
  [
    [42, 249],
    [82, 247],
  ],
  [
    [41, 282],
    [83, 281],
  ],
];

test('drawing mode', async ({ app, page, launchApp, captureScreen, t }) => {
  await launchApp();
  await openDrawingMode(app);
  await captureScreen('drawing-empty');
  await app.pressButton(t('done'));
  await app.pressButton(t('back'));

  await app.callRepository('saveDrawing', OWNER, createSampleDrawing(createRandom(1)));
  await openDrawingMode(app);
  await app.getControl('radio', t('drawing:colors.blue')).click();
  for (const points of KANJI_STROKES) await drawStroke(app, points);
  await drawStroke(app, [[100, 283]]);
  await captureScreen('drawing-pen');

  await app.pressButton(t('drawing:extend'));
  await app.getControl('radio', t('drawing:eraser')).click();
  await getCanvas(app).hover();
  await page.mouse.down();
  await captureScreen('drawing-extended-eraser');
  await page.mouse.up();

  await expect(async () => {
    await app.pressButton(t('drawing:extend'));
    expect(await app.getText(t('drawing:errors.canvas_too_tall')).isVisible()).toBe(true);
  }).toPass({ intervals: [0] });
  await captureScreen('drawing-limit');

  await page.clock.fastForward(10_000);
  await app.pressButton(t('done'));
  await captureScreen('drawing-finished');
});
