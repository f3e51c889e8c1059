import type { ReactElement } from 'react';
import type { Camera, CaptureModalProps } from '../../src/services';
import { photoLibrary } from './filePickers';
import { isPermissionGranted } from './permissions';
import { QrScanner } from './QrScanner';
import { StandInDialog } from './StandInDialog';

function CaptureModal({
  onCapture,
  onCancel,
  onError,
}: CaptureModalProps): ReactElement {
  function choosePhoto(): void {
    photoLibrary
      .pickPhoto()
      .then(
        jpegBase64 =>
          jpegBase64 === null ? onCancel() : onCapture(jpegBase64),
        onError,
      );
  }

  return (
    <StandInDialog
      title="Camera"
      confirmLabel="Choose image"
      onConfirm={choosePhoto}
      onCancel={onCancel}
    >
      The preview takes an image file instead of a photo.
    </StandInDialog>
  );
}

export const camera: Camera = {
  requestPermission: async () => isPermissionGranted('camera'),
  CaptureModal,
  QrScanner,
};
