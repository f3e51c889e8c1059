import { moveFile } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfRenderer } from '../services';
import { convertPathToUri, prepareSharePath } from './sharedFiles';

const A4_SIZE_POINTS = { width: 595, height: 842 };

export const pdfRenderer: PdfRenderer = {
  async renderPdf({ html, baseName }) {
    const { filePath } = await generatePDF({
      html,
      ...A4_SIZE_POINTS,
      // iOS defaults to a beige page with 10-point padding; Android has neither.
      bgColor: '#FFFFFF',
      padding: 0,
    });
    // Android appends random digits to the `fileName` option, so the file is named by moving it.
    const fileName = `${baseName}.pdf`;
    const path = await prepareSharePath(fileName);
    await moveFile(filePath, path);
    return {
      uri: convertPathToUri(path),
      fileName,
      mimeType: 'application/pdf',
    };
  },
};
