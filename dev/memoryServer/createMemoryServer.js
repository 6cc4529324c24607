import { AxiosError } from 'axios';

import * as accounts from './accounts';
import * as backups from './backups';
import { HttpError } from './errors';
import holidays from './holidays.json';
import { submitReceipt } from './subscriptions';
import * as uploads from './uploads';
import { createHttpClient } from '../../src/shared/api/httpClient';

const JSON_HEADERS = { 'content-type': 'application/json' };

function listHolidays({ query: { country, year } }) {
  if (!holidays[country]) throw new HttpError('invalid_request');
  return holidays[country][year] ?? [];
}

const PUBLIC_ROUTES = {
  'GET /health': () => ({ status: 'ok' }),
  'GET /holidays': listHolidays,
  'POST /auth/request-code': accounts.requestCode,
  'POST /auth/verify': accounts.verifyCode,
};

const SESSION_ROUTES = {
  'POST /auth/logout': accounts.revokeSession,
  'GET /account': accounts.getAccount,
  'DELETE /account': accounts.deleteAccount,
  'POST /subscription/receipts': submitReceipt,
  'PUT /backup/items/*': uploads.uploadItem,
  'POST /backup/items': uploads.uploadBatch,
  'PUT /backup/photos/*': uploads.uploadPhoto,
  'GET /backup/photos/*': backups.downloadPhoto,
  'GET /backup/snapshot': backups.getSnapshot,
  'GET /backup/items': backups.downloadItems,
  'POST /backup/claim': backups.claimBackup,
  'DELETE /backup': backups.deleteBackup,
};

function parseRequest({ method, url, params, headers, data, timeout }) {
  const pathParameter = url.split('/')[3];
  return {
    route: `${method.toUpperCase()} ${pathParameter ? url.replace(/[^/]+$/, '*') : url}`,
    pathParameter,
    query: params ?? {},
    headers,
    timeout,
    body: typeof data === 'string' ? JSON.parse(data) : new Uint8Array(data),
  };
}

function routeRequest(state, request) {
  if (request.route in PUBLIC_ROUTES) return PUBLIC_ROUTES[request.route]({ ...request, state });
  if (!(request.route in SESSION_ROUTES)) throw new HttpError('not_found');
  const session = accounts.authenticateRequest(state, request.headers);
  return SESSION_ROUTES[request.route]({ ...request, state, session, user: session.user });
}

function buildResponse(state, request) {
  try {
    const body = routeRequest(state, request);
    if (body === undefined) return { status: 204, data: '' };
    if (body instanceof Uint8Array) return { status: 200, data: body.slice().buffer };
    return { status: 200, headers: JSON_HEADERS, data: JSON.stringify(body) };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    const { status, headers, code, message } = error;
    const data = JSON.stringify({ code, message });
    return { status, headers: { ...JSON_HEADERS, ...headers }, data };
  }
}

/** The stand-in for the server. api.contract.test.js holds both to the same behaviour. */
export function createMemoryServer({ quotaByteCount = Infinity } = {}) {
  const state = { codes: [], users: new Map(), sessions: new Map(), quotaByteCount };

  return {
    state,
    readSignInCode: (email) => accounts.findLatestCode(state, email).digits,

    /**
     * Returns an axios client of this server. `interceptRequest(request, deliverRequest)` stands for
     * the network: it returns the result of `deliverRequest()`, or delays, repeats or fails it.
     */
    createClient(interceptRequest = (request, deliverRequest) => deliverRequest()) {
      async function adapter(config) {
        const request = parseRequest(config);
        const result = await interceptRequest(request, () => buildResponse(state, request));
        const response = { headers: {}, ...result, config };
        if (response.status < 400) return response;
        if (config.responseType === 'arraybuffer') {
          response.data = new TextEncoder().encode(response.data).buffer;
        }
        throw new AxiosError(`HTTP ${response.status}`, undefined, config, undefined, response);
      }
      return createHttpClient('http://127.0.0.1', { adapter });
    },
  };
}
