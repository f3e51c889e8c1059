import type { DocumentPicker, PhotoLibrary } from '../../src/services';

const MAX_PHOTO_DIMENSION = 1024;

/** Opens the browser's file dialog, which Playwright reports as a `filechooser` event. */
function chooseFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function encodeJpegBase64(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_PHOTO_DIMENSION / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg').replace('data:image/jpeg;base64,', '');
}

export const photoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    return file && encodeJpegBase64(file);
  },
};

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const file = await chooseFile('.csv,.tsv,.txt,.xls,.xlsx,.ods');
    return (
      file && {
        fileName: file.name,
        byteCount: file.size,
        appendToFormData: (formData, fieldName) =>
          formData.append(fieldName, file),
      }
    );
  },
};
