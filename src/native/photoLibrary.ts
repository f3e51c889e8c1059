import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import type { PhotoLibrary } from '../services';
import { encodeJpegBase64, MAX_PHOTO_DIMENSION } from './jpegEncoding';

/** The base64 encoding of the bytes FF D8 FF. */
const JPEG_SIGNATURE = '/9j/';

export const photoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_PHOTO_DIMENSION,
      maxHeight: MAX_PHOTO_DIMENSION,
      quality: 0.8,
      includeBase64: true,
      // Transcodes HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (response.didCancel) {
      return null;
    }
    const asset = response.assets?.[0];
    if (asset?.uri === undefined) {
      throw new Error(
        `launchImageLibrary failed with ${response.errorCode}: ${response.errorMessage}`,
      );
    }
    // A JPEG is not decoded again, because nitro-image on Android drops its EXIF orientation.
    if (asset.base64?.startsWith(JPEG_SIGNATURE)) {
      return asset.base64;
    }
    return encodeJpegBase64(
      await Images.loadFromFileAsync(asset.uri.replace('file://', '')),
    );
  },
};
