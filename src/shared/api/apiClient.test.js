import { AxiosError } from 'axios';

import { createApiClient } from './apiClient';
import { createHttpClient } from './httpClient';

function createClient(adapter, options) {
  return createApiClient(createHttpClient('http://127.0.0.1', { adapter }), options);
}

async function captureRequest(sendRequest) {
  const adapter = jest.fn(async () => ({ status: 204, data: '' }));
  await sendRequest(createClient(adapter, { token: 'secret' }));
  return adapter.mock.calls[0][0];
}

test('a sign-in call times out after 15 s', async () => {
  const request = await captureRequest((api) => api.requestCode({ email: 'user@example.com' }));

  expect(request.timeout).toBe(15_000);
});

test('a photo of 1 MB has more than 8 minutes to upload', async () => {
  const request = await captureRequest((api) => api.uploadPhoto(null, 'key', new Uint8Array(1e6)));

  expect(request.timeout).toBeGreaterThan(8 * 60_000);
});

test('uploads only the bytes of a view, not its whole buffer', async () => {
  const bytes = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);

  const request = await captureRequest((api) => api.uploadPhoto(null, 'key', bytes));

  expect([...new Uint8Array(request.data)]).toEqual([2, 3]);
});

test.each([
  [AxiosError.ECONNABORTED, undefined, 'request_timeout'],
  [AxiosError.ERR_NETWORK, undefined, 'server_unreachable'],
  [AxiosError.ERR_BAD_RESPONSE, { status: 502, headers: {}, data: '<html>' }, 'internal_error'],
])('converts %s to an error that holds no token', async (axiosCode, response, expectedCode) => {
  const api = createClient(
    (config) => Promise.reject(new AxiosError('Failed', axiosCode, config, undefined, response)),
    { token: 'secret' },
  );

  const error = await api.getAccount().catch((reason) => reason);

  expect(error.code).toBe(expectedCode);
  expect(JSON.stringify(error)).not.toContain('secret');
});
