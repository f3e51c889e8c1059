export interface PickedDocument {
  fileName: string;
  /** Null when the document provider does not report a size. */
  byteCount: number | null;
  /** Adds the document to a multipart body without reading it into memory. */
  appendToFormData(formData: FormData, fieldName: string): void;
}

export interface DocumentPicker {
  /** Opens the system file picker for CSV and Excel files. Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
}
