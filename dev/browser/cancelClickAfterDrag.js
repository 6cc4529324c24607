// On a phone, a gesture that activates cancels the press under it. A browser still dispatches a
// click after a mouse drag.
const DRAG_DISTANCE = 12;

let pointerDownEvent;
let hasDragged = false;

function handlePointerDown(event) {
  pointerDownEvent = event;
  hasDragged = false;
}

function handlePointerMove({ buttons, x, y }) {
  if (!buttons || !pointerDownEvent) return;
  hasDragged ||= Math.hypot(x - pointerDownEvent.x, y - pointerDownEvent.y) > DRAG_DISTANCE;
}

function handleClick(event) {
  // `detail` is 0 for a click from the keyboard or from a script.
  if (hasDragged && event.detail > 0) event.stopPropagation();
}

window.addEventListener('pointerdown', handlePointerDown, { capture: true });
window.addEventListener('pointermove', handlePointerMove, { capture: true });
window.addEventListener('click', handleClick, { capture: true });
