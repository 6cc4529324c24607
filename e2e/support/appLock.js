/** `result` is 'success', 'cancelled', 'failed' or 'noPasscode'. A restart clears it. */
function setAuthenticationResult(app, result) {
  return app.page.evaluate(
    (value) => window.koyomi.services.deviceAuthentication.setResult(value),
    result,
  );
}

module.exports = { setAuthenticationResult };
