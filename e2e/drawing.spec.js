const { drawStroke, getCanvas, openDrawingMode } = require('./support/drawing');
const { test, expect } = require('./support/fixtures');

const OWNER = { type: 'entry', date: '2026-11-17' };
const UPPER_LINE = [
  [40, 60],
  [120, 60],
  [200, 60],
];
const LOWER_LINE = [
  [40, 160],
  [120, 160],
  [200, 160],
];

async function readSavedStrokes(app) {
  return (await app.callRepository('getDrawing', OWNER))?.strokes ?? [];
}

function expectSavedColors(app, expectedColors) {
  return expect
    .poll(async () => (await readSavedStrokes(app)).map((stroke) => stroke.color))
    .toEqual(expectedColors);
}

test.beforeEach(async ({ app }) => {
  await app.launch({ time: '2026-11-17T09:00:00+09:00' });
  await openDrawingMode(app);
});

test('a drawing survives a restart and opens again with a tap', async ({ app }) => {
  await app.getControl('radio', 'Red').click();
  await drawStroke(app, UPPER_LINE);
  await expectSavedColors(app, ['#D93A3A']);

  await app.restart();
  await app.pressButton(/November 17/);
  await app.pressButton('Edit handwriting');

  await expect(getCanvas(app).locator('path[stroke="#D93A3A"]')).toHaveCount(1);
});

test('the eraser removes a stroke, and undo and redo follow it', async ({ app }) => {
  await drawStroke(app, UPPER_LINE);
  await app.getControl('radio', 'Blue').click();
  await drawStroke(app, LOWER_LINE);

  await app.getControl('radio', 'Eraser').click();
  await drawStroke(app, [
    [100, 20],
    [100, 100],
  ]);
  await expectSavedColors(app, ['#2F6FC4']);

  await app.pressButton('Undo');
  await expectSavedColors(app, ['#282422', '#2F6FC4']);

  await app.pressButton('Redo');
  await expectSavedColors(app, ['#2F6FC4']);
});

test('a second finger cancels the stroke, and the next tap makes a dot', async ({ app, page }) => {
  const session = await page.context().newCDPSession(page);
  await getCanvas(app).hover();
  const bounds = await getCanvas(app).boundingBox();
  const dispatchTouches = (type, ...offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map(([x, y], id) => ({ id, x: bounds.x + x, y: bounds.y + y })),
    });
  const ink = getCanvas(app).locator('path[stroke="#282422"]');

  await dispatchTouches('touchStart', [40, 60]);
  await dispatchTouches('touchMove', [120, 90]);
  await expect(ink).toHaveCount(1);
  await dispatchTouches('touchStart', [120, 90], [220, 90]);
  await expect(ink).toHaveCount(0);
  await dispatchTouches('touchEnd');
  await getCanvas(app).tap();

  await expect
    .poll(() => readSavedStrokes(app))
    .toMatchObject([{ points: [[175, expect.any(Number), 0]] }]);
});

test('an extended canvas takes ink below the first viewport', async ({ app }) => {
  await drawStroke(app, UPPER_LINE);

  await app.pressButton('Add space');
  await drawStroke(app, UPPER_LINE);

  await expectSavedColors(app, ['#282422', '#282422']);
  const [firstY, secondY] = (await readSavedStrokes(app)).map(({ points }) => points[0][1]);
  expect(secondY - firstY).toBeGreaterThan(179);
});

test('the back button ends drawing mode and stays on the entry', async ({ app, page }) => {
  await drawStroke(app, UPPER_LINE);

  await page.keyboard.press('Escape');

  await expect(app.getControl('button', 'Edit handwriting')).toBeVisible();
});
