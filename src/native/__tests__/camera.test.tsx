import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  Camera,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { camera } from '../camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
  VisionCamera: {},
}));
jest.mock('../QrScanner', () => ({}));
jest.mock('../jpegEncoding', () => ({
  encodeJpegBase64: async () => '/9j/captured',
}));

function renderCaptureModal(capturePhoto: jest.Mock) {
  (usePhotoOutput as jest.Mock).mockReturnValue({ capturePhoto });
  const callbacks = {
    onCapture: jest.fn(),
    onCancel: jest.fn(),
    onError: jest.fn(),
  };
  render(<camera.CaptureModal {...callbacks} />);
  return callbacks;
}

async function takePhoto() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  act(() => jest.mocked(Camera).mock.lastCall?.[0].onStarted?.());
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Take photo' })),
  );
}

function mockPermission(cameraPermissionStatus: string) {
  return Object.assign(VisionCamera, {
    cameraPermissionStatus,
    requestCameraPermission: jest.fn().mockResolvedValue(false),
  });
}

it('does not request a permission that is granted', async () => {
  const { requestCameraPermission } = mockPermission('authorized');

  await expect(camera.requestPermission()).resolves.toBe(true);
  expect(requestCameraPermission).not.toHaveBeenCalled();
});

it('resolves to false when the user denies the permission', async () => {
  mockPermission('not-determined');

  await expect(camera.requestPermission()).resolves.toBe(false);
});

it('does not start the camera before the modal is shown', () => {
  renderCaptureModal(jest.fn());

  expect(screen.UNSAFE_queryByType(Camera)).toBeNull();
});

it('disables the shutter until the session has started', () => {
  renderCaptureModal(jest.fn());

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

it('returns the JPEG and releases the photo buffer', async () => {
  const photo = { toImageAsync: jest.fn(), dispose: jest.fn() };
  const { onCapture } = renderCaptureModal(jest.fn().mockResolvedValue(photo));

  await takePhoto();

  expect(onCapture).toHaveBeenCalledWith('/9j/captured');
  expect(photo.dispose).toHaveBeenCalledTimes(1);
});

it('reports a capture failure', async () => {
  const error = new Error('Camera is closed');
  const { onError } = renderCaptureModal(jest.fn().mockRejectedValue(error));

  await takePhoto();

  expect(onError).toHaveBeenCalledWith(error);
});
