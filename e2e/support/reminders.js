const { randomUUID } = require('node:crypto');

const { expect } = require('@playwright/test');

/** Stores a reminder on 2026-11-17 without the sheet, and returns its id. */
async function saveReminder(app, fields) {
  const id = randomUUID();
  await app.callRepository('saveRecord', 'reminder', {
    id,
    date: '2026-11-17',
    time: '18:00',
    title: 'Bath',
    snoozeMinutes: 5,
    state: 'scheduled',
    ...fields,
  });
  return id;
}

/** Changes the simulated OS: `permission`, `promptAnswer` or `isExact`. */
function setNotifierState(app, changes) {
  return app.page.evaluate(
    (state) => window.koyomi.services.notifier.store.setState(state),
    changes,
  );
}

/** Leaves the app, applies `changes` as the system settings would, and returns. */
async function changeSystemSettings(app, changes) {
  await app.setAppState('background');
  await setNotifierState(app, changes);
  await app.setAppState('active');
}

function expectPendingTimes(page, times) {
  const getPendingTimes = () =>
    page.evaluate(() =>
      window.koyomi.services.notifier.store.getState().pending.map(({ when }) => when),
    );
  return expect.poll(getPendingTimes).toEqual(times.map((time) => Date.parse(time)));
}

module.exports = { changeSystemSettings, expectPendingTimes, saveReminder, setNotifierState };
