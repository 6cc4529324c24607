import { randomInt, randomUUID } from 'node:crypto';

import { HttpError } from './errors';
import { getSubscriptionState } from './subscriptions';

const EMAIL_PATTERN = /^[a-z0-9.#$&'*+/=^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;
const CODE_LIFETIME_MILLISECONDS = 10 * 60 * 1000;
const RATE_WINDOW_MILLISECONDS = 60 * 60 * 1000;
const MAX_CODE_REQUEST_COUNT = 5;
const MAX_WRONG_ATTEMPT_COUNT = 5;

function parseEmail(input) {
  const email = input.trim().toLowerCase();
  if (!EMAIL_PATTERN.test(email)) throw new HttpError('invalid_request');
  return email;
}

export function findLatestCode(state, email) {
  return state.codes.findLast((signInCode) => signInCode.email === parseEmail(email));
}

export function requestCode({ state, body }) {
  const email = parseEmail(body.email);
  const windowStart = Date.now() - RATE_WINDOW_MILLISECONDS;
  const recentCodes = state.codes.filter(
    (code) => code.email === email && code.sentAt > windowStart,
  );
  if (recentCodes.length >= MAX_CODE_REQUEST_COUNT) {
    const retrySeconds = Math.ceil((recentCodes[0].sentAt - windowStart) / 1000);
    throw new HttpError('rate_limited', { 'retry-after': String(retrySeconds) });
  }
  const digits = String(randomInt(100_000, 1_000_000));
  state.codes.push({ email, digits, sentAt: Date.now(), wrongAttemptCount: 0, isUsed: false });
}

export function verifyCode({ state, body }) {
  const code = findLatestCode(state, body.email);
  if (!code || code.isUsed || Date.now() >= code.sentAt + CODE_LIFETIME_MILLISECONDS) {
    throw new HttpError('invalid_code');
  }
  if (code.wrongAttemptCount >= MAX_WRONG_ATTEMPT_COUNT) throw new HttpError('too_many_attempts');
  if (code.digits !== body.code) {
    code.wrongAttemptCount += 1;
    throw new HttpError('invalid_code');
  }
  code.isUsed = true;

  const { email } = code;
  if (!state.users.has(email)) {
    state.users.set(email, { id: randomUUID(), email, backups: [], photos: new Map() });
  }
  const token = randomUUID();
  const user = state.users.get(email);
  state.sessions.set(token, { token, user, deviceName: body.deviceName ?? null });
  return { token };
}

export function authenticateRequest(state, headers) {
  const session = state.sessions.get(headers.get('Authorization')?.replace('Bearer ', ''));
  if (!session || state.users.get(session.user.email) !== session.user) {
    throw new HttpError('invalid_token');
  }
  if (session.isReplaced) throw new HttpError('session_replaced');
  return session;
}

export function revokeSession({ state, session }) {
  state.sessions.delete(session.token);
}

export function getAccount({ user }) {
  return { id: user.id, email: user.email, subscription: getSubscriptionState(user) };
}

export function deleteAccount({ state, user }) {
  state.users.delete(user.email);
}
