import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';
import type { CameraOutput } from 'react-native-vision-camera';
import type { QrScannerProps } from '../services';

// A new array would recreate the output and restart the camera.
const OBJECT_TYPES: ['qr'] = ['qr'];

/** AVFoundation reads QR codes itself, so `react-native.config.js` leaves ML Kit out on iOS. */
export function useQrCodeOutput({
  onScan,
}: Pick<QrScannerProps, 'onScan' | 'onError'>): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) {
        onScan(text);
      }
    },
  });
}
