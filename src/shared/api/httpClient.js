import { create } from 'axios';

const REQUEST_TIMEOUT_MILLISECONDS = 15_000;

export function createHttpClient(baseURL, options) {
  return create({ baseURL, timeout: REQUEST_TIMEOUT_MILLISECONDS, ...options });
}
