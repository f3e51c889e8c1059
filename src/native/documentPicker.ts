import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DocumentPicker } from '../services';
import { sanitizeFileName } from './sanitizeFileName';

// The picker has no constants for ods and tsv. iOS takes type identifiers, Android MIME types.
const EXTRA_TYPES = Platform.select({
  ios: [
    'org.oasis-open.opendocument.spreadsheet',
    'public.tab-separated-values-text',
  ],
  default: [
    'application/vnd.oasis.opendocument.spreadsheet',
    'text/tab-separated-values',
  ],
});

/**
 * An import uploads the file once per step. iOS soon deletes a picked file, and React Native on
 * Android sends a wrong length for the stream of a cloud provider, so the uploads read a copy.
 */
async function copyToCache(uri: string, fileName: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: sanitizeFileName(fileName) }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  return copy.localUri;
}

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    try {
      const [{ uri, name, type, size }] = await pick({
        type: [
          types.csv,
          types.plainText,
          types.xls,
          types.xlsx,
          EXTRA_TYPES,
        ].flat(),
      });
      const fileName = name ?? 'spreadsheet';
      const localUri = await copyToCache(uri, fileName);
      return {
        fileName,
        byteCount: size,
        // Android refuses a multipart file that has no content type.
        appendToFormData: (formData, fieldName) =>
          formData.append(fieldName, {
            uri: localUri,
            name: fileName,
            type: type ?? 'application/octet-stream',
          }),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
