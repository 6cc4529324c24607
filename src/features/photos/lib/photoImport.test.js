import { importPhotos, recoverPendingPhotos, selectPhotos } from './photoImport';
import { createFakePhotoPicker } from '../../../../dev/fakes/photoPicker';
import { createStorageServices } from '../../../../dev/testing/storageServices';
import { createFolder } from '../../../shared/database/folders';
import { getNote } from '../../../shared/database/notes';
import { listPhotos } from '../../../shared/database/photos';
import { formatPhotoTag } from '../../../shared/lib/noteHtml';
import { isSystemInterfaceOpen } from '../../../shared/lib/systemInterface';

const ENTRY = { type: 'entry', date: '2026-11-03' };
let services;

beforeEach(async () => {
  services = { ...(await createStorageServices()), photoPicker: createFakePhotoPicker() };
});

function createUris(count) {
  return Array.from({ length: count }, (_, index) => `picked://${index}`);
}

async function pickAndImport(owner, selectedUris, callbacks) {
  services.photoPicker.selectedUris = selectedUris;
  const { uris } = await selectPhotos(services, owner, 'library');
  return importPhotos(services, owner, uris, callbacks);
}

describe('importPhotos', () => {
  test('reports progress before each photo', async () => {
    const onProgress = jest.fn();

    await pickAndImport(ENTRY, createUris(2), { onProgress });

    expect(onProgress.mock.calls).toEqual([
      [{ completedCount: 0, totalCount: 2 }],
      [{ completedCount: 1, totalCount: 2 }],
    ]);
  });

  test('keeps the photos on both sides of an unreadable one', async () => {
    const errors = await pickAndImport(ENTRY, ['picked://1', 'picked://unreadable', 'picked://2']);

    expect(errors).toMatchObject([{ code: 'image_unreadable' }]);
    expect(await listPhotos(services.database, ENTRY)).toHaveLength(2);
  });

  test('deletes every temporary copy, including that of a failed photo', async () => {
    await pickAndImport(ENTRY, ['picked://1', 'picked://unreadable']);

    expect(services.photoPicker.temporaryCopies.size).toBe(0);
  });

  test('writes no file for a photo past an entry’s limit', async () => {
    const errors = await pickAndImport(ENTRY, createUris(31));

    expect(errors).toMatchObject([{ code: 'too_many_photos' }]);
    expect(services.fileStorage.files.size).toBe(60);
  });

  test('lets a note hold more than 30 photos', async () => {
    const note = { type: 'note', id: services.database.createId() };

    await pickAndImport(note, createUris(31));

    expect(await listPhotos(services.database, note)).toHaveLength(31);
  });

  test('adds no record for a photo whose file cannot be written', async () => {
    jest.spyOn(services.fileStorage, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));

    const errors = await pickAndImport(ENTRY, createUris(1));

    expect(errors).toHaveLength(1);
    expect(await listPhotos(services.database, ENTRY)).toEqual([]);
  });
});

describe('selectPhotos', () => {
  test('limits the selection to the photos that the entry can still hold', async () => {
    await pickAndImport(ENTRY, createUris(28));
    const pickPhotos = jest.spyOn(services.photoPicker, 'pickPhotos');

    await selectPhotos(services, ENTRY, 'library');

    expect(pickPhotos).toHaveBeenCalledWith(2);
  });

  test('refuses to open the camera for a full entry', async () => {
    await pickAndImport(ENTRY, createUris(30));

    await expect(selectPhotos(services, ENTRY, 'camera')).rejects.toMatchObject({
      code: 'too_many_photos',
    });
  });

  test('opens the camera as a system interface', async () => {
    services.photoPicker.takePhoto = async () => isSystemInterfaceOpen();

    expect(await selectPhotos(services, ENTRY, 'camera')).toBe(true);
  });
});

describe('recoverPendingPhotos', () => {
  test('adds the photo to the entry that opened the camera', async () => {
    await selectPhotos(services, ENTRY, 'camera');
    services.photoPicker.pendingUris = createUris(1);

    expect(await recoverPendingPhotos(services)).toEqual({ owner: ENTRY, errors: [] });
    expect(await listPhotos(services.database, ENTRY)).toHaveLength(1);
  });

  test('creates an unsaved note in its folder, showing the photo', async () => {
    const folder = await createFolder(services.database, { name: 'Trips' });
    const note = { type: 'note', id: services.database.createId(), folderId: folder.id };
    await selectPhotos(services, note, 'camera');
    services.photoPicker.pendingUris = createUris(1);

    await recoverPendingPhotos(services);

    const [photo] = await listPhotos(services.database, note);
    expect(await getNote(services.database, note.id)).toMatchObject({
      folderId: folder.id,
      bodyHtml: formatPhotoTag(photo.id),
    });
  });

  test('deletes the copies that an interrupted import left', async () => {
    services.photoPicker.temporaryCopies.add('picked://stale');

    expect(await recoverPendingPhotos(services)).toBeNull();
    expect(services.photoPicker.temporaryCopies.size).toBe(0);
  });
});
