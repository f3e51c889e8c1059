export interface PhotoLibrary {
  /**
   * Opens the system photo picker, which needs no permission. Resolves to base64 JPEG without a
   * `data:` prefix, or to null when the user cancels.
   */
  pickPhoto(): Promise<string | null>;
}
