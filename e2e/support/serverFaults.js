/**
 * Overrides the API requests whose path starts with `path`. `fault` is 'hang', 'drop', or an error
 * response `{status, code}`. Returns the function that ends the fault and releases held requests.
 */
async function injectServerFault(app, path, fault) {
  const matchUrl = (url) => url.href.startsWith(app.apiUrl + path);
  const heldRoutes = [];
  await app.page.route(matchUrl, (route) => {
    if (fault === 'hang') return heldRoutes.push(route);
    if (fault === 'drop') return route.abort();
    return route.fulfill({
      status: fault.status,
      json: { code: fault.code },
      headers: { 'Access-Control-Allow-Origin': '*' },
    });
  });
  return async function removeFault() {
    // A held request may have been cancelled by the app.
    await Promise.allSettled([
      ...heldRoutes.map((route) => route.continue()),
      app.page.unroute(matchUrl),
    ]);
  };
}

module.exports = { injectServerFault };
