import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraPhotoOutput } from 'react-native-vision-camera';
import { IconButton, Row, Touchable } from '../components';
import type { CaptureModalProps } from '../services';
import { colors, radii, spacing } from '../theme';
import { encodeJpegBase64 } from './jpegEncoding';

async function captureJpegBase64(
  photoOutput: CameraPhotoOutput,
): Promise<string> {
  const photo = await photoOutput.capturePhoto({}, {});
  try {
    // toImageAsync applies the photo's orientation and mirroring to the pixels.
    return await encodeJpegBase64(await photo.toImageAsync());
  } finally {
    // The camera stalls while its buffers await garbage collection.
    photo.dispose();
  }
}

export function CaptureModal({
  onCapture,
  onCancel,
  onError,
}: CaptureModalProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const [position, setPosition] = useState<'back' | 'front'>('back');
  const [isShown, setIsShown] = useState(false);
  const [isStarted, setIsStarted] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  function takePhoto(): void {
    setIsCapturing(true);
    captureJpegBase64(photoOutput).then(onCapture, onError);
  }

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      onShow={() => setIsShown(true)}
      onRequestClose={onCancel}
    >
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.viewfinder}>
          {/* A camera error unmounts the modal, which iOS cannot dismiss while it slides in. */}
          {isShown && (
            <Camera
              isActive
              device={position}
              outputs={[photoOutput]}
              resizeMode="contain"
              style={styles.viewfinder}
              onStarted={() => setIsStarted(true)}
              onError={onError}
            />
          )}
        </View>
        <Row justify="space-between" style={styles.controls}>
          <IconButton
            icon={X}
            label="Cancel"
            isDisabled={isCapturing}
            onPress={onCancel}
          />
          <Touchable
            aria-label="Take photo"
            disabled={!isStarted || isCapturing}
            onPress={takePhoto}
            style={styles.shutterRing}
          >
            <View style={styles.shutter} />
          </Touchable>
          <IconButton
            icon={SwitchCamera}
            label="Switch camera"
            isDisabled={isCapturing}
            onPress={() => setPosition(position === 'back' ? 'front' : 'back')}
          />
        </Row>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.backdrop },
  viewfinder: { flex: 1 },
  controls: { padding: spacing.xxl },
  shutterRing: {
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: radii.pill,
  },
  shutter: {
    width: 60,
    height: 60,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
