import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../services';
import { CaptureModal } from './CaptureModal';
import { QrScanner } from './QrScanner';

export const camera: Camera = {
  // On Android, a request starts a system activity even when access is granted.
  requestPermission: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized' ||
    VisionCamera.requestCameraPermission(),
  CaptureModal,
  QrScanner,
};
