/** Matches one label of `namespace` in either language. */
function buildLabelPattern(namespace, selectLabel) {
  const labels = ['en', 'ja'].map((language) =>
    selectLabel(require(`../../src/shared/i18n/locales/${language}/${namespace}.json`)),
  );
  return new RegExp(`^(${labels.join('|')})$`);
}

function getCanvas(app) {
  return app.getControl(
    'img',
    buildLabelPattern('drawing', (texts) => texts.canvas),
  );
}

/** From the calendar, opens today's entry in drawing mode. */
async function openDrawingMode(app) {
  await app.pressButton(buildLabelPattern('calendar', (texts) => texts.writeToday));
  await app.pressButton(buildLabelPattern('common', (texts) => texts.buttons.draw));
}

/** In drawing mode, drags through `points`: [x, y] offsets from the canvas's top left corner. */
async function drawStroke(app, points) {
  const { mouse } = app.page;
  const canvas = getCanvas(app);
  const [[startX, startY], ...nextPoints] = points;
  // hover() waits until the screen has finished scrolling to the canvas.
  await canvas.hover({ position: { x: startX, y: startY } });
  const bounds = await canvas.boundingBox();
  await mouse.down();
  for (const [x, y] of nextPoints) await mouse.move(bounds.x + x, bounds.y + y);
  await mouse.up();
}

module.exports = { drawStroke, getCanvas, openDrawingMode };
