import { Buffer } from 'node:buffer';

import { createPhotoSourceLoader } from './photoSources';
import { addTestPhoto, createStorageServices } from '../../../../dev/testing/storageServices';
import { getThumbnailPath } from '../../../shared/lib/photoPaths';

async function collectSources(services, photoId, isActive = true) {
  const sources = [];
  const onSource = (source) => sources.push(source);
  await createPhotoSourceLoader(services, { onSource, isActive: () => isActive })(photoId);
  return sources;
}

function addNotePhoto(services) {
  return addTestPhoto(services, { type: 'note', id: services.database.createId() });
}

test('emits the thumbnail and then a sharper copy, as data URIs', async () => {
  const services = await createStorageServices();
  const { id, width, height } = await addNotePhoto(services);
  const thumbnail = Buffer.from(await services.fileStorage.readBytes(getThumbnailPath(id)));

  expect(await collectSources(services, id)).toEqual([
    { photoId: id, width, height, uri: `data:image/jpeg;base64,${thumbnail.toString('base64')}` },
    { photoId: id, width, height, uri: expect.stringMatching(/^data:image\/jpeg;base64,/) },
  ]);
});

test('encodes no sharper copy once the editor has closed', async () => {
  const services = await createStorageServices();
  const photo = await addNotePhoto(services);

  expect(await collectSources(services, photo.id, false)).toHaveLength(1);
});

test('emits nothing for an id that has no photo record', async () => {
  expect(await collectSources(await createStorageServices(), '../unknown')).toEqual([]);
});
