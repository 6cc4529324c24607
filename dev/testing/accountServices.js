import { createTestSession, createTestTransport, TEST_DEVICE_NAME } from './backupDevices';
import { createFakeBilling } from '../fakes/billing';
import { createMemoryTokenStorage } from '../fakes/tokenStorage';
import { createMemoryServer } from '../memoryServer/createMemoryServer';

/**
 * Returns the services that connect the app to the in-memory `server`, with the `transport` that
 * records its requests. With a `billingStatus` the device is signed in, and `api` is its client.
 */
export async function createAccountServices({ billingStatus, server = createMemoryServer() } = {}) {
  const transport = createTestTransport(server);
  const billing = createFakeBilling();
  const { token, api } = billingStatus
    ? await createTestSession(server, server.createClient())
    : {};
  if (billingStatus) await billing.setStatus(billingStatus);
  return {
    api,
    billing,
    deviceName: TEST_DEVICE_NAME,
    httpClient: transport.httpClient,
    server,
    tokenStorage: createMemoryTokenStorage(token),
    transport,
  };
}
