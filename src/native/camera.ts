import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../services';
import { CaptureModal } from './CaptureModal';
import { QrScanner } from './QrScanner';

export const camera: Camera = {
  requestPermission: () => VisionCamera.requestCameraPermission(),
  CaptureModal,
  QrScanner,
};
