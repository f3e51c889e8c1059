import { exists, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { pdfRenderer } from '../pdfRenderer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: async () => ({ filePath: '/cache/PDF_8431.pdf' }),
}));

it('moves a rendered PDF to a path without separators from its name', async () => {
  const file = await pdfRenderer.renderPdf({
    html: '<p>',
    baseName: 'Receipt GYM/27-000001',
  });

  expect(moveFile).toHaveBeenCalledWith(
    '/cache/PDF_8431.pdf',
    '/cache/shared/Receipt-GYM-27-000001.pdf',
  );
  expect(file.uri).toBe('file:///cache/shared/Receipt-GYM-27-000001.pdf');
});

it('replaces an earlier PDF of the same name', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  await pdfRenderer.renderPdf({ html: '<p>', baseName: 'Receipt' });

  expect(unlink).toHaveBeenCalledWith('/cache/shared/Receipt.pdf');
});
