import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { sanitizeFileName } from './sanitizeFileName';

// react-native-share's FileProvider exposes the cache directory, and the system may purge it.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

/** Returns an unoccupied path whose last segment is the name that a recipient sees. */
export async function prepareSharePath(fileName: string): Promise<string> {
  const path = `${SHARE_DIRECTORY}/${sanitizeFileName(fileName)}`;
  await mkdir(SHARE_DIRECTORY);
  if (await exists(path)) {
    await unlink(path);
  }
  return path;
}

export function convertPathToUri(path: string): string {
  return `file://${encodeURI(path)}`;
}
