function getCanvas(app) {
  return app.getControl('img', /^(Handwriting canvas|手書きキャンバス)$/);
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

module.exports = { drawStroke, getCanvas };
