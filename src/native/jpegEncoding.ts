import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import type { Image } from 'react-native-nitro-image';

/** Keeps an encoded photo far below the server's 5 MB limit. */
export const MAX_PHOTO_DIMENSION = 1024;
const JPEG_QUALITY = 85;

/** Scales `image` down to `MAX_PHOTO_DIMENSION` and encodes it as base64 JPEG. */
export async function encodeJpegBase64(image: Image): Promise<string> {
  const scale = Math.min(
    1,
    MAX_PHOTO_DIMENSION / Math.max(image.width, image.height),
  );
  const resizedImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  const path = await resizedImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY);
  try {
    return await readFile(path, 'base64');
  } finally {
    await unlink(path);
  }
}
