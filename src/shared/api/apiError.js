import { AxiosError } from 'axios';

import { UserFacingError } from '../lib/errors';

const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

/** A failed request. `status` is the HTTP status, or undefined if no response arrived. */
export class ApiError extends UserFacingError {
  constructor(code, message, { status, details } = {}) {
    super(code, message, details);
    this.name = 'ApiError';
    this.status = status;
  }
}

function parseErrorBody({ data, headers, config }) {
  if (!headers['content-type']?.startsWith('application/json')) return {};
  return config.responseType === 'arraybuffer' ? JSON.parse(new TextDecoder().decode(data)) : data;
}

/** Converts an AxiosError. The result holds neither the token nor the request body. */
export function convertRequestError({ code, message, response }) {
  if (!response) {
    const errorCode = TIMEOUT_CODES.includes(code) ? 'request_timeout' : 'server_unreachable';
    return new ApiError(errorCode, message);
  }
  const body = parseErrorBody(response);
  const retryMinutes = Math.ceil((Number(response.headers['retry-after']) || 60) / 60);
  return new ApiError(body.code ?? 'internal_error', body.message ?? message, {
    status: response.status,
    details: { retryMinutes },
  });
}

/** Returns whether the same request can succeed later. */
export function isTransientError(error) {
  return error instanceof ApiError && (error.status === undefined || error.status >= 500);
}
