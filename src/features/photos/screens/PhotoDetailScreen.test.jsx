import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../dev/testing/pressButton';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { addTestPhoto } from '../../../../dev/testing/storageServices';
import { createTestServices } from '../../../../dev/testing/testServices';
import { listPhotos, setPhotoKeywords } from '../../../shared/database/photos';

const OWNER = { type: 'entry', date: '2026-11-03' };
let services;
let photos;

beforeEach(async () => {
  services = await createTestServices();
  photos = [await addTestPhoto(services, OWNER), await addTestPhoto(services, OWNER)];
});

async function openPhoto({ id }) {
  const { navigation } = await renderApp(services, 'PhotoDetail', { photoId: id });
  fireEvent(await screen.findByRole('adjustable'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
  return navigation;
}

async function showNextPhoto() {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await advanceTime(500);
}

test('a screen reader moves to the next photo and stops at the last', async () => {
  await openPhoto(photos[0]);

  await showNextPhoto();
  await showNextPhoto();

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'Photo 2 of 2' });
});

test('shares the full-size file of the photo on screen', async () => {
  await openPhoto(photos[0]);
  await showNextPhoto();

  await pressButton('Share');

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    `file:///documents/photos/${photos[1].id}.jpg`,
    'image/jpeg',
  );
});

test('Undo returns to the deleted photo', async () => {
  await openPhoto(photos[1]);

  await pressButton('Delete photo');
  expect(await listPhotos(services.database, OWNER)).toEqual([photos[0]]);
  await pressButton('Undo');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'Photo 2 of 2' });
});

test('closes after its last photo is deleted', async () => {
  const navigation = await openPhoto(photos[0]);

  await pressButton('Delete photo');
  await pressButton('Delete photo');

  expect(navigation.getCurrentRoute().name).toBe('Calendar');
});

test('a refused keyword stays in its field, with the reason', async () => {
  const keyword = 'あ'.repeat(51);
  await openPhoto(photos[0]);
  await pressButton('Add keyword');

  fireEvent.changeText(screen.getByLabelText('Keyword'), keyword);
  await pressButton('Add');

  expect(screen.getByText('A keyword can have up to 50 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Keyword')).toHaveDisplayValue(keyword);
});

test('offers another photo’s keyword', async () => {
  await setPhotoKeywords(services.database, photos[1].id, ['zoo']);
  await openPhoto(photos[0]);
  await pressButton('Add keyword');
  await advanceTime(50);

  await pressButton('Add keyword zoo');

  expect(screen.getByLabelText('Remove keyword zoo')).toBeOnTheScreen();
});

test('Undo brings back a removed keyword after the screen has closed', async () => {
  await setPhotoKeywords(services.database, photos[0].id, ['zoo']);
  await openPhoto(photos[0]);
  await pressButton('Remove keyword zoo');
  expect(screen.queryByLabelText('Remove keyword zoo')).toBeNull();
  await pressButton('Back');

  await pressButton('Undo');

  expect((await listPhotos(services.database, OWNER))[0].keywords).toEqual(['zoo']);
});

test('a note’s photo opens its note', async () => {
  const noteId = services.database.createId();
  const navigation = await openPhoto(await addTestPhoto(services, { type: 'note', id: noteId }));

  await pressButton('Open note');

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'NoteEditor', params: { noteId } });
});
