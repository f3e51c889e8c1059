import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../services';
import { CaptureModal } from './CaptureModal';

export const camera: Camera = {
  requestPermission: () => VisionCamera.requestCameraPermission(),
  CaptureModal,
};
