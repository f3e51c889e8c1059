import type { CameraOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '../services';

// A new array would recreate the output and restart the camera.
const BARCODE_FORMATS: ['qr-code'] = ['qr-code'];

/** Android's version, on ML Kit. Metro resolves `useQrCodeOutput.ios.ts` on iOS. */
export function useQrCodeOutput({
  onScan,
  onError,
}: Pick<QrScannerProps, 'onScan' | 'onError'>): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) {
        onScan(barcode.rawValue);
      }
    },
    onError,
  });
}
