const { expect } = require('@playwright/test');

/** Drags the row `label` of a ReorderableList by its handle onto the row `targetLabel`. */
async function dragRow(app, label, targetLabel) {
  const { mouse } = app.page;
  const handle = app.getControl('button', `Reorder ${label}`);
  await handle.hover();
  const start = await handle.boundingBox();
  const target = await app.getControl('button', `Reorder ${targetLabel}`).boundingBox();
  const x = start.x + start.width / 2;
  const direction = Math.sign(target.y - start.y);
  let y = start.y + start.height / 2;

  await mouse.down();
  await expect(handle).toHaveAttribute('aria-selected', 'true');
  // The row trails the pointer by the gesture's activation distance, so its own position decides.
  await expect(async () => {
    y += direction * 8;
    await mouse.move(x, y);
    const remainingDistance = direction * (target.y - (await handle.boundingBox()).y);
    expect(remainingDistance).toBeLessThan(target.height / 4);
  }).toPass({ intervals: [16], timeout: 60_000 });
  await mouse.up();
  await expect(handle).toHaveAttribute('aria-selected', 'false');
}

module.exports = { dragRow };
