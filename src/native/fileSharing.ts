import { downloadFile, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { DownloadError } from '../services';
import type { FileSharing, LocalFile, RemoteFile } from '../services';
import { convertPathToUri, prepareSharePath } from './sharedFiles';

const CONNECTION_TIMEOUT_MS = 10_000;
const READ_TIMEOUT_MS = 60_000;

async function shareFile({
  uri,
  fileName,
  mimeType,
}: LocalFile): Promise<void> {
  await Share.open({
    url: uri,
    type: mimeType,
    subject: fileName,
    failOnCancel: false,
  });
}

/** Resolves to the HTTP status, whatever it is, and rejects on a transport failure. */
function downloadToPath(
  { url, accessToken }: RemoteFile,
  path: string,
): Promise<number> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers: { Authorization: `Bearer ${accessToken}` },
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
      // When iOS could resume a failed download, it calls this and never settles `promise`.
      resumable: () => reject(new Error('Download was interrupted')),
    }).promise.then(({ statusCode }) => resolve(statusCode), reject);
  });
}

export const fileSharing: FileSharing = {
  shareFile,
  async shareTextFile({ content, fileName, mimeType }) {
    const path = await prepareSharePath(fileName);
    await writeFile(path, content, 'utf8');
    await shareFile({ uri: convertPathToUri(path), fileName, mimeType });
  },
  async shareRemoteFile(file) {
    const { fileName, mimeType } = file;
    const path = await prepareSharePath(fileName);
    const status = await downloadToPath(file, path);
    if (status !== 200) {
      throw new DownloadError(status);
    }
    await shareFile({ uri: convertPathToUri(path), fileName, mimeType });
  },
};
