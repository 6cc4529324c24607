const { once } = require('node:events');
const http = require('node:http');
const { json } = require('node:stream/consumers');
const { setTimeout: sleep } = require('node:timers/promises');

const POLL_INTERVAL_MS = 100;

/** Resolves the first truthy result of `getResult`, or rejects after about `timeoutMs`. */
async function waitUntil(description, timeoutMs, getResult) {
  for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += POLL_INTERVAL_MS) {
    const result = await getResult();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}.`);
}

// Uses node:http because Jest presets can replace the global fetch.
async function getJson(url) {
  const [response] = await once(http.get(url, { agent: false }), 'response');
  return json(response);
}

module.exports = { getJson, waitUntil };
