import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { fileStorage } from './fileStorage';

export const printer = {
  /**
   * Renders `html` to a PDF at `outputPath`, a fileStorage path, and resolves to the file's URI.
   * `page` is `{width, height, margin}` in points.
   */
  async createPdf({ html, page: { width, height, margin }, outputPath }) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // Only iOS reads `margins`; Android takes them from the document's @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android's WebView would otherwise apply the system font scale.
      textZoom: 100,
    });
    const outputFile = new File(fileStorage.getUri(outputPath));
    outputFile.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).move(outputFile, { overwrite: true });
    return outputFile.uri;
  },
};
