import { fileStorage } from './fileStorage';

/** Stores the HTML itself, which the browser's print dialog or Playwright turns into the PDF. */
export const printer = {
  async createPdf({ html, outputPath }) {
    const htmlPath = outputPath.replace(/\.pdf$/, '.html');
    await fileStorage.writeBytes(htmlPath, new TextEncoder().encode(html));
    return fileStorage.getUri(htmlPath);
  },
};
