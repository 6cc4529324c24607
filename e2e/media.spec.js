const { test, expect } = require('./support/fixtures');
const { addLibraryPhotos } = require('./support/photos');

const LAUNCH_TIME = '2026-11-17T09:00:00+09:00';
const VIEWER_CENTER_Y = 380;

function getViewer(app) {
  return app.getControl('slider', /^Photo from/);
}

async function getPhotoBounds(app) {
  const { x, width } = await getViewer(app).locator('img').first().boundingBox();
  return { x: Math.round(x), width: Math.round(width) };
}

async function openFirstOfTwoPhotos(app) {
  await app.launch({ time: LAUNCH_TIME });
  await app.pressButton('Write today’s entry');
  await addLibraryPhotos(app, 2);
  await app.pressButton('Photo 1 of 2');
  await expect(getViewer(app).locator('img')).toHaveCount(2);
}

async function dragHorizontally({ mouse }, startX, endX) {
  await mouse.move(startX, VIEWER_CENTER_Y);
  await mouse.down();
  await mouse.move(endX, VIEWER_CENTER_Y, { steps: 8 });
  await mouse.up();
}

async function pinchOpen(page) {
  const session = await page.context().newCDPSession(page);
  for (let radius = 30; radius <= 180; radius += 15) {
    await session.send('Input.dispatchTouchEvent', {
      type: radius === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [195 - radius, 195 + radius].map((x, id) => ({ id, x, y: VIEWER_CENTER_Y })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('Media pages down to the oldest month, with few photos mounted', async ({ app, page }) => {
  await app.launch({ time: LAUNCH_TIME });
  await app.loadSampleLibrary({ dayCount: 90, entryProbability: 1 });
  const photos = await app.callRepository('findRecords', 'photo', 'TRUE');
  const novemberPhotos = photos.filter(({ takenDate }) => takenDate.startsWith('2026-11'));

  await app.pressButton('Media');

  await expect(app.getControl('heading', 'November 2026').locator('..')).toContainText(
    `${novemberPhotos.length} photos`,
  );
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(app.getControl('heading', 'August 2026')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await app.getControl('button', /^Photo from/).count()).toBeLessThan(photos.length / 2);
});

test('a photo in Media opens its day', async ({ app }) => {
  await app.launch({ time: LAUNCH_TIME });
  await app.loadSampleLibrary({ dayCount: 10, lastDate: '2026-10-20' });
  const condition = `ownerType = 'entry' ORDER BY takenDate`;
  const [oldestPhoto] = await app.callRepository('findRecords', 'photo', condition);
  const entry = await app.callRepository('getEntry', oldestPhoto.takenDate);
  await app.pressButton('Media');

  await app
    .getControl('button', `Photo from October ${entry.date.slice(8)}, 2026`)
    .first()
    .click();
  await app.pressButton('Open day');

  await expect(app.getControl('textbox', 'Diary text')).toHaveValue(entry.text);
});

test('a swipe shows the next photo', async ({ app, page }) => {
  await openFirstOfTwoPhotos(app);

  await dragHorizontally(page, 340, 40);

  await expect(app.getText('2 / 2')).toBeVisible();
  await expect(getViewer(app).locator('img').last()).toBeInViewport({ ratio: 0.99 });
});

test('a double tap zooms in, and another zooms out', async ({ app, page }) => {
  await openFirstOfTwoPhotos(app);

  await page.mouse.dblclick(195, VIEWER_CENTER_Y);
  await expect.poll(() => getPhotoBounds(app)).toMatchObject({ width: 975 });
  await page.mouse.dblclick(100, VIEWER_CENTER_Y);

  await expect.poll(() => getPhotoBounds(app)).toEqual({ x: 0, width: 390 });
});

test('after a pinch, a drag pans the photo and does not swipe', async ({ app, page }) => {
  await openFirstOfTwoPhotos(app);
  await pinchOpen(page);
  await expect.poll(async () => (await getPhotoBounds(app)).width).toBeGreaterThan(780);
  const { x: startX } = await getPhotoBounds(app);

  await dragHorizontally(page, 340, 40);

  await expect.poll(async () => (await getPhotoBounds(app)).x).toBeLessThan(startX - 100);
  await expect(app.getText('1 / 2')).toBeVisible();
});

test('added and removed keywords survive a restart', async ({ app }) => {
  await openFirstOfTwoPhotos(app);
  await app.pressButton('Add keyword');
  await app.getControl('textbox', 'Keyword').fill('zoo, 秋');
  await app.pressButton('Add');
  await app.pressButton('Remove keyword zoo');
  await expect(app.getControl('button', /^Remove keyword/)).toHaveCount(1);

  await app.restart();
  await app.pressButton('Media');
  await app
    .getControl('button', /^Photo from/)
    .first()
    .click();

  await expect(app.getControl('button', /^Remove keyword/)).toHaveText(['秋']);
});
