import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import type { QrScannerProps } from '../services';
import { useQrCodeOutput } from './useQrCodeOutput';

export function QrScanner({
  isActive,
  onScan,
  onError,
}: QrScannerProps): ReactElement {
  const output = useQrCodeOutput({ onScan, onError });
  return (
    <Camera
      isActive={isActive}
      device="back"
      outputs={[output]}
      // Android's default surface supports neither rounded corners nor views drawn over it.
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
      onError={onError}
    />
  );
}
