import { fireEvent, screen } from '@testing-library/react-native';

import { createSampleDrawing } from '../../../../dev/sample/drawings';
import { createRandom } from '../../../../dev/sample/random';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { addTestPhoto } from '../../../../dev/testing/storageServices';
import { createTestServices } from '../../../../dev/testing/testServices';
import { saveDrawing } from '../../../shared/database/drawings';

const mockRenderedIds = new Set();

/** Wraps the export `name` of `module` in a Profiler, which reports any render inside it. */
function mockProfileExport(module, name) {
  const { Profiler } = jest.requireActual('react');
  const Component = module[name];
  return {
    [name]: (props) => (
      <Profiler id={name} onRender={(id) => mockRenderedIds.add(id)}>
        <Component {...props} />
      </Profiler>
    ),
  };
}

jest.mock('../../photos/components/PhotoStrip', () =>
  mockProfileExport(jest.requireActual('../../photos/components/PhotoStrip'), 'PhotoStrip'),
);
jest.mock('../../drawing/components/DrawingCanvas', () =>
  mockProfileExport(jest.requireActual('../../drawing/components/DrawingCanvas'), 'DrawingCanvas'),
);

test('a keystroke and its autosave re-render neither 30 photos nor the canvas', async () => {
  const services = await createTestServices();
  const owner = { type: 'entry', date: '2026-11-03' };
  for (let index = 0; index < 30; index += 1) await addTestPhoto(services, owner);
  await saveDrawing(services.database, owner, createSampleDrawing(createRandom(1)));
  await renderApp(services, 'DayEntry', { date: owner.date });
  await screen.findByLabelText('Photo 30 of 30');
  expect(mockRenderedIds).toEqual(new Set(['PhotoStrip', 'DrawingCanvas']));
  mockRenderedIds.clear();

  fireEvent.changeText(screen.getByLabelText('Diary text'), 'P');
  await advanceTime(2000);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(mockRenderedIds).toEqual(new Set());
});
