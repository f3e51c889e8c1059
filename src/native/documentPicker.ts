import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../services';

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    try {
      const [{ uri, name, type, size }] = await pick({
        type: [types.csv, types.plainText, types.xls, types.xlsx].flat(),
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
