import { downloadFile, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { DownloadError } from '../services';
import type { FileSharing, LocalFile } from '../services';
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

export const fileSharing: FileSharing = {
  shareFile,
  async shareTextFile({ content, fileName, mimeType }) {
    const path = await prepareSharePath(fileName);
    await writeFile(path, content, 'utf8');
    await shareFile({ uri: convertPathToUri(path), fileName, mimeType });
  },
  async shareRemoteFile({ url, accessToken, fileName, mimeType }) {
    const path = await prepareSharePath(fileName);
    // The promise resolves for every HTTP status, and rejects only on a transport failure.
    const { statusCode } = await downloadFile({
      fromUrl: url,
      toFile: path,
      headers: { Authorization: `Bearer ${accessToken}` },
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
    }).promise;
    if (statusCode !== 200) {
      throw new DownloadError(statusCode);
    }
    await shareFile({ uri: convertPathToUri(path), fileName, mimeType });
  },
};
