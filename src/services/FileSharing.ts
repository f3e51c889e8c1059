export interface LocalFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface TextFile {
  content: string;
  fileName: string;
  mimeType: string;
}

export interface RemoteFile {
  /** Absolute URL. */
  url: string;
  accessToken: string;
  fileName: string;
  mimeType: string;
}

/** The server answered a download with a status other than 200. */
export class DownloadError extends Error {
  constructor(readonly status: number) {
    super(`Download failed: expected HTTP status 200, got ${status}`);
    this.name = 'DownloadError';
  }
}

/** Opens the system share sheet. Each method also resolves when the user dismisses the sheet. */
export interface FileSharing {
  shareFile(file: LocalFile): Promise<void>;
  /** Writes `content` as UTF-8 and shares the file. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Streams `url` to disk and shares the file. Rejects with `DownloadError` on a refusal. */
  shareRemoteFile(file: RemoteFile): Promise<void>;
}
