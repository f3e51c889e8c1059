import { DownloadError } from '../../src/services';
import type { FileSharing, PdfRenderer } from '../../src/services';

function downloadUri(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: fileName,
  }).click();
}

/** A share becomes a download, which Playwright reports as a `download` event. */
export const fileSharing: FileSharing = {
  async shareFile({ uri, fileName }) {
    downloadUri(uri, fileName);
  },
  async shareTextFile({ content, fileName, mimeType }) {
    downloadUri(
      URL.createObjectURL(new Blob([content], { type: mimeType })),
      fileName,
    );
  },
  async shareRemoteFile({ url, accessToken, fileName }) {
    const response = await fetch(url, {
      headers: { Authorization: `Bearer ${accessToken}` },
    });
    if (response.status !== 200) {
      throw new DownloadError(response.status);
    }
    downloadUri(URL.createObjectURL(await response.blob()), fileName);
  },
};

/** A page cannot print to a file, so the result is the HTML that a phone would print. */
export const pdfRenderer: PdfRenderer = {
  async renderPdf({ html, baseName }) {
    const mimeType = 'text/html';
    const uri = URL.createObjectURL(new Blob([html], { type: mimeType }));
    return { uri, fileName: `${baseName}.html`, mimeType };
  },
};
