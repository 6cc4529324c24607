import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { createMemoryServer } from './createMemoryServer';
import holidays from './holidays.json';
import { startBackend } from '../../scripts/backend/startBackend';
import { createApiClient } from '../../src/shared/api/apiClient';
import { createHttpClient } from '../../src/shared/api/httpClient';
import { createTestSession, setSubscriptionEnd, TEST_DEVICE_NAME } from '../testing/backupDevices';

const MEBIBYTE = 2 ** 20;
const QUOTA_BYTE_COUNT = 6 * MEBIBYTE;

async function startRealServer() {
  const environment = { ACCOUNT_QUOTA_BYTES: String(QUOTA_BYTE_COUNT) };
  const backend = await startBackend({ environment });
  return { ...backend, createClient: () => createHttpClient(backend.apiUrl, { proxy: false }) };
}

function buildItem(fields) {
  const data = { text: 'Park walk', deletedAt: null };
  return { id: randomUUID(), type: 'entry', revision: 1, schemaVersion: 1, data, ...fields };
}

function buildPhoto(byteCount = 100) {
  const bytes = new Uint8Array(randomBytes(byteCount));
  const remoteKey = createHash('sha256').update(bytes).digest('hex');
  return { bytes, byteCount, remoteKey, item: buildItem({ type: 'photo', data: { remoteKey } }) };
}

function expectError(promise, status, code) {
  return expect(promise).rejects.toMatchObject({ status, code });
}

describe.each([
  ['the real server', startRealServer],
  ['the in-memory server', () => createMemoryServer({ quotaByteCount: QUOTA_BYTE_COUNT })],
])('%s', (_, startServer) => {
  let server;
  let email;
  let session;
  let api;

  const signIn = () => createTestSession(server, server.createClient(), email);
  const uploadItems = (position, ...items) =>
    api.uploadItems(position, { items, pendingChangeCount: 0 });

  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop?.());
  beforeEach(() => {
    email = `${randomUUID()}@example.com`;
    api = createApiClient(server.createClient());
  });

  test('lists holidays with no token', async () => {
    const params = { country: 'JP', year: 2026 };

    const response = await server.createClient().get('/holidays', { params });

    expect(response.data).toEqual(holidays.JP[2026]);
  });

  test('answers 401 to an account call with no token', () =>
    expectError(api.getAccount(), 401, 'invalid_token'));

  describe('sign-in', () => {
    let code;
    beforeEach(async () => {
      await api.requestCode({ email: ` ${email.toUpperCase()} ` });
      code = await server.readSignInCode(email);
    });

    test('a code works once', async () => {
      expect(await api.verifyCode({ email, code })).toEqual({ token: expect.any(String) });
      await expectError(api.verifyCode({ email, code }), 401, 'invalid_code');
    });

    test('five wrong attempts void the code', async () => {
      const wrongCode = code === '000000' ? '000001' : '000000';
      for (let index = 0; index < 5; index += 1) {
        await expectError(api.verifyCode({ email, code: wrongCode }), 401, 'invalid_code');
      }

      await expectError(api.verifyCode({ email, code }), 401, 'too_many_attempts');
    });

    test('the sixth code request in an hour is limited', async () => {
      for (let index = 0; index < 4; index += 1) await api.requestCode({ email });

      await expect(api.requestCode({ email })).rejects.toMatchObject({
        code: 'rate_limited',
        details: { retryMinutes: 60 },
      });
    });
  });

  test('a new account has no subscription and no backup, and cannot upload', async () => {
    ({ api } = await signIn());

    expect(await api.getAccount()).toMatchObject({ email, subscription: { status: 'none' } });
    expect(await api.getSnapshot()).toBeNull();
    await expectError(uploadItems(null), 402, 'subscription_required');
  });

  describe('a subscriber', () => {
    let item;
    let position;
    beforeEach(async () => {
      session = await signIn();
      ({ api } = session);
      await setSubscriptionEnd(session, 30);
      item = buildItem({ revision: 5 });
      const { backupId, cursor } = await uploadItems(null, item);
      position = { backupId, cursor };
    });

    test.each(['revokeSession', 'deleteAccount'])('loses the token after %s', async (method) => {
      await api[method]();

      await expectError(api.getAccount(), 401, 'invalid_token');
    });

    test('cannot redeem a receipt of an unknown store', () =>
      expectError(api.submitReceipt({ store: 'other', receipt: '{}' }), 422, 'invalid_receipt'));

    test('uploads during the grace period', async () => {
      expect(await setSubscriptionEnd(session, -1, 5)).toMatchObject({ status: 'grace' });
      expect(await uploadItems(position, buildItem())).toMatchObject({ cursor: 2 });
    });

    test('only reads for 30 days after expiry', async () => {
      expect(await setSubscriptionEnd(session, -29)).toMatchObject({ status: 'expired' });
      await expectError(uploadItems(position), 402, 'subscription_required');
      expect(await api.getSnapshot()).toMatchObject(position);

      await setSubscriptionEnd(session, -31);
      await expectError(api.getSnapshot(), 402, 'subscription_required');
    });

    test('sees live counts and pending changes in the snapshot', async () => {
      const items = [
        buildItem({ type: 'note' }),
        buildItem({ type: 'folder', data: { deletedAt: '2026-11-03T00:00:00.000Z' } }),
        { ...item, revision: 6, data: null },
      ];
      await api.uploadItems(position, { items, pendingChangeCount: 7 });

      expect(await api.getSnapshot()).toEqual({
        backupId: position.backupId,
        cursor: 4,
        createdAt: expect.any(String),
        updatedAt: expect.any(String),
        deviceName: TEST_DEVICE_NAME,
        recordCounts: { entries: 0, notes: 1, photos: 0, folders: 0 },
        pendingChangeCount: 7,
        isWriter: true,
        replacedBackups: [],
      });
    });

    test('stores one record with PUT and reads its data back unchanged', async () => {
      const { id, ...content } = buildItem({ data: { text: 'a\u0000b\ud800 動物園' } });
      const headers = {
        Authorization: `Bearer ${session.token}`,
        'X-Backup-Id': position.backupId,
      };

      await server.createClient().put(`/backup/items/${id}`, content, { headers });

      expect((await api.downloadItems(position)).items).toEqual([{ id, ...content }]);
    });

    test('downloads in pages of 500', async () => {
      const items = Array.from({ length: 500 }, () => buildItem());
      await uploadItems(position, ...items);

      expect(await api.downloadItems({ cursor: 0 })).toMatchObject({ cursor: 500, hasMore: true });
      expect(await api.downloadItems({ cursor: 500 })).toEqual({
        items: [items.at(-1)],
        cursor: 501,
        hasMore: false,
      });
    });

    test('repeats an upload with no effect', async () => {
      expect(await uploadItems(position, item)).toEqual({ ...position, rejectedItems: [] });
    });

    test('gets backup_diverged for a wrong id, a cursor that is ahead, or an old revision', async () => {
      const expectDivergence = (promise) => expectError(promise, 409, 'backup_diverged');

      await expectDivergence(uploadItems({ ...position, backupId: randomUUID() }));
      await expectDivergence(uploadItems({ ...position, cursor: 2 }));
      await expectDivergence(uploadItems(position, buildItem(), { ...item, revision: 4 }));
      expect(await api.getSnapshot()).toMatchObject(position);
    });

    test('has oversized records and photos with no file rejected one by one', async () => {
      const largeItem = buildItem({ data: { text: 'a'.repeat(4 * MEBIBYTE) } });
      const photo = buildPhoto();

      expect(await uploadItems(position, largeItem, photo.item, buildItem())).toMatchObject({
        cursor: 2,
        rejectedItems: [
          { id: largeItem.id, code: 'record_too_large' },
          { id: photo.item.id, code: 'photo_missing' },
        ],
      });
    });

    test('has a batch with a malformed id refused', () =>
      expectError(uploadItems(position, buildItem({ id: 'malformed' })), 422, 'invalid_request'));

    test('reads photo bytes back', async () => {
      const photo = buildPhoto();

      await api.uploadPhoto(position, photo.remoteKey, photo.bytes);

      expect(await uploadItems(position, photo.item)).toMatchObject({ rejectedItems: [] });
      expect(await api.downloadPhoto(photo)).toEqual(photo.bytes);
    });

    test('cannot store a photo under another hash', async () => {
      const photo = buildPhoto();
      const upload = api.uploadPhoto(position, photo.remoteKey, buildPhoto().bytes);

      await expectError(upload, 422, 'photo_hash_mismatch');
      await expectError(api.downloadPhoto(photo), 404, 'photo_not_found');
    });

    test('cannot exceed the quota', async () => {
      const { remoteKey, bytes } = buildPhoto(QUOTA_BYTE_COUNT);

      await expectError(api.uploadPhoto(position, remoteKey, bytes), 413, 'quota_exceeded');
    });

    test('cannot upload from a second session before it claims', async () => {
      ({ api } = await signIn());

      expect(await api.getSnapshot()).toMatchObject({ isWriter: false });
      await expectError(uploadItems(position), 409, 'not_backup_writer');
    });

    test('continues only at the latest cursor, which revokes the other sessions', async () => {
      const { api: secondApi } = await signIn();
      const claim = { mode: 'continue', ...position };

      await expectError(secondApi.claimBackup({ ...claim, cursor: 0 }), 409, 'backup_diverged');
      expect(await secondApi.claimBackup(claim)).toEqual(position);
      await expectError(api.getAccount(), 401, 'session_replaced');
    });

    test('replaces idempotently, and can return to the replaced backup', async () => {
      const newPosition = await api.claimBackup({ mode: 'replace' });
      expect(await api.claimBackup({ mode: 'replace' })).toEqual(newPosition);
      expect((await api.downloadItems({ ...position, cursor: 0 })).items).toEqual([item]);

      await api.claimBackup({ mode: 'continue', ...position });

      expect(await api.getSnapshot()).toMatchObject({
        ...position,
        replacedBackups: [{ ...newPosition, expiresAt: expect.any(String) }],
      });
    });

    test('deletes the cloud copy', async () => {
      await api.deleteBackup();

      expect(await api.getSnapshot()).toBeNull();
      await expectError(uploadItems(position), 409, 'backup_diverged');
    });
  });
});
