import { AxiosError } from 'axios';

import { createHttpClient } from '../../src/shared/api/httpClient';
import holidayFixture from '../memoryServer/holidays.json';

/**
 * Answers `GET /holidays` from the fixture file. A test may set `isReachable`, or set
 * `responseBody` to a value or a promise that replaces the fixture's list.
 */
export function createFakeHolidayServer() {
  const server = { isReachable: true, responseBody: undefined, requests: [] };

  async function answerRequest(config) {
    if (config.url === '/holidays') server.requests.push(config.params);
    if (config.url !== '/holidays' || !server.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { country, year } = config.params;
    const data = (await server.responseBody) ?? holidayFixture[country]?.[year] ?? [];
    return { status: 200, headers: {}, config, data };
  }

  server.httpClient = createHttpClient('http://127.0.0.1', { adapter: answerRequest });
  return server;
}
