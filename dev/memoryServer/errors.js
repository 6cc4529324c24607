const ERROR_STATUSES = {
  invalid_code: 401,
  too_many_attempts: 401,
  invalid_token: 401,
  session_replaced: 401,
  subscription_required: 402,
  not_found: 404,
  backup_not_found: 404,
  photo_not_found: 404,
  not_backup_writer: 409,
  backup_diverged: 409,
  payload_too_large: 413,
  record_too_large: 413,
  quota_exceeded: 413,
  invalid_request: 422,
  invalid_receipt: 422,
  photo_hash_mismatch: 422,
  photo_missing: 422,
  rate_limited: 429,
};

export class HttpError extends Error {
  constructor(code, headers = {}) {
    super(`The request failed with code=${code}`);
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.headers = headers;
  }
}
