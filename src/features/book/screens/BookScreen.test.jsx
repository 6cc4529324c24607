import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';
import { saveEntryText } from '../../../shared/database/entries';

const PDF_URI = 'file:///cache/book.pdf';

async function openBookScreen(entryDate = '2026-11-03') {
  const services = await createTestServices();
  services.printer.createPdf.mockResolvedValue(PDF_URI);
  await saveEntryText(services.database, entryDate, 'Park walk');
  await renderApp(services, 'Book');
  return services;
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(50);
}

test('creates the book of this month and shares it as a PDF', async () => {
  const { sharing } = await openBookScreen();

  await pressControl('button', 'Create PDF');
  await pressControl('button', 'Share or print');

  expect(sharing.shareFile).toHaveBeenCalledWith(PDF_URI, 'application/pdf');
});

test('creates the book of an earlier year', async () => {
  const { printer } = await openBookScreen('2024-05-05');

  await pressControl('radio', 'Year');
  await pressControl('button', 'Year, 2026');
  await pressControl('radio', '2024');
  await pressControl('button', 'Create PDF');

  expect(printer.createPdf.mock.lastCall[0].html).toContain('Park walk');
});

test('says that holidays are missing when they are neither cached nor reachable', async () => {
  await openBookScreen();

  await pressControl('button', 'Create PDF');

  expect(screen.getByText(/Some holidays are missing/)).toBeOnTheScreen();
});

test('refuses a period with no entries', async () => {
  await openBookScreen('2026-10-31');

  expect(screen.getByText(/No entries in this period/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
});

test('refuses a title that does not fit on the cover', async () => {
  await openBookScreen();

  fireEvent.changeText(screen.getByLabelText('Cover title'), 'あ'.repeat(41));

  expect(screen.getByText('A title can have up to 40 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
});

test('shows a failure and keeps the title', async () => {
  const { printer } = await openBookScreen();
  printer.createPdf.mockRejectedValue(new Error('No space left on device'));
  fireEvent.changeText(screen.getByLabelText('Cover title'), 'For Grandma');

  await pressControl('button', 'Create PDF');

  expect(screen.getByText(/Couldn’t create the PDF/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('For Grandma')).toBeOnTheScreen();
});

test('ignores a PDF that finishes after cancellation', async () => {
  const { printer } = await openBookScreen();
  let resolvePdf;
  printer.createPdf.mockReturnValue(
    new Promise((resolve) => {
      resolvePdf = resolve;
    }),
  );
  await pressControl('button', 'Create PDF');

  await pressControl('button', 'Cancel');
  await act(async () => resolvePdf(PDF_URI));

  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeEnabled();
});
