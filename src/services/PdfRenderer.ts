import type { LocalFile } from './FileSharing';

export interface PdfRequest {
  html: string;
  /** File name without an extension. */
  baseName: string;
}

export interface PdfRenderer {
  /** Renders `html` to a temporary A4 document. */
  renderPdf(request: PdfRequest): Promise<LocalFile>;
}
