/** Replaces the characters that a path segment or a file URI cannot hold. */
export function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[\s/\\:*?"<>|#%]+/g, '-');
}
