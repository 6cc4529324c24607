import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const REQUEST = {
  html: '<p>Park walk</p>',
  page: { width: 595, height: 842, margin: 48 },
  outputPath: 'temporary/books/diary.pdf',
};
let printedFile;

beforeEach(() => {
  printedFile = new File(Paths.cache, 'Print/1.pdf');
  printedFile.create({ intermediates: true, overwrite: true });
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
});

test('passes the page size and the margins in points', async () => {
  await printer.createPdf(REQUEST);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: REQUEST.html,
    width: 595,
    height: 842,
    margins: { top: 48, right: 48, bottom: 48, left: 48 },
    textZoom: 100,
  });
});

test('moves the PDF to outputPath', async () => {
  const uri = await printer.createPdf(REQUEST);

  expect(uri).toBe(new File(Paths.cache, REQUEST.outputPath).uri);
  expect(new File(uri).exists).toBe(true);
  expect(printedFile.exists).toBe(false);
});
