import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DocumentPicker } from '../services';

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
      return {
        fileName,
        byteCount: size,
        // Android refuses a multipart file that has no content type.
        appendToFormData: (formData, fieldName) =>
          formData.append(fieldName, {
            uri,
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
