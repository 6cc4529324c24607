import '../../../shared/i18n';

import { render, screen } from '@testing-library/react-native';

import { NoteBodyPreview } from './NoteBodyPreview';
import { createMemoryFileStorage } from '../../../../dev/fakes/fileStorage';
import { ServicesContext } from '../../../shared/hooks/useServices';

const PHOTO_ID = '11111111-2222-4333-8444-555555555555';

// The library's render profiler warns when the clock stands still.
beforeEach(() => jest.useRealTimers());

function renderPreview(bodyHtml) {
  render(
    <ServicesContext value={{ fileStorage: createMemoryFileStorage() }}>
      <NoteBodyPreview bodyHtml={bodyHtml} contentWidth={350} />
    </ServicesContext>,
  );
}

test('shows the state of each checklist item', () => {
  renderPreview(`<ul data-type="taskList">
    <li data-type="taskItem" data-checked="true"><p>Camera</p></li>
    <li data-type="taskItem" data-checked="false"><p>Charger</p></li></ul>`);

  expect(screen.getByRole('checkbox', { name: 'Camera' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Charger' })).not.toBeChecked();
});

test('loads a photo from app storage and nothing from an address in the HTML', () => {
  renderPreview(`<p><a href="https://example.invalid">Menu</a></p>
    <img src="https://example.invalid/a.png">
    <img data-photo-id="${PHOTO_ID}" src="https://example.invalid/b.png">`);

  const output = JSON.stringify(screen.toJSON());
  expect(screen.getByText('Menu')).toBeOnTheScreen();
  expect(output).toContain(`file:///documents/photos/${PHOTO_ID}.jpg`);
  expect(output).not.toContain('example.invalid');
});
