import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  ActionMenuSheet,
  Avatar,
  Banner,
  IconHalo,
  Stack,
  Text,
  Touchable,
  useToast,
} from '../../../components';
import { useServices } from '../../../services';
import { spacing } from '../../../theme';
import { useOpenAppSettings } from '../../settings/useOpenAppSettings';
import { buildJpegUri, MemberAvatar } from '../MemberAvatar';
import type {
  MemberFormInput,
  MemberFormOutput,
  PhotoValue,
} from './memberFormSchema';

interface PhotoFieldProps {
  control: Control<MemberFormInput, unknown, MemberFormOutput>;
}

const PHOTO_SIZE = 84;

export function PhotoField({ control }: PhotoFieldProps): ReactElement {
  const { camera, photoLibrary } = useServices();
  const openSettings = useOpenAppSettings();
  const toast = useToast();
  const { field } = useController({ control, name: 'photo' });
  const name = useWatch({ control, name: 'name' });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [cameraState, setCameraState] = useState<'closed' | 'open' | 'denied'>(
    'closed',
  );
  const hasPhoto = field.value.kind !== 'none';

  function setPhoto(base64: string | null): void {
    setCameraState('closed');
    if (base64 !== null) {
      field.onChange({ kind: 'new', base64 });
    }
  }

  function showFailure(): void {
    setCameraState('closed');
    toast.showError('Couldn’t get the photo. Try again, or save without one.');
  }

  function openCamera(): void {
    camera
      .requestPermission()
      .then(
        isGranted => setCameraState(isGranted ? 'open' : 'denied'),
        showFailure,
      );
  }

  return (
    <Stack>
      <Touchable onPress={() => setIsMenuOpen(true)} style={styles.target}>
        <PhotoPreview name={name} photo={field.value} />
        <Text variant="captionStrong" color="accent">
          {hasPhoto ? 'Change photo' : 'Add photo'}
        </Text>
      </Touchable>
      {cameraState === 'denied' && (
        <Banner
          icon={Camera}
          message="Camera access is off"
          detail="Use the library, or skip the photo."
          actionLabel="Settings"
          onPress={openSettings}
        />
      )}
      <ActionMenuSheet
        title="Photo"
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          { label: 'Take photo', icon: Camera, onPress: openCamera },
          {
            label: 'Choose from library',
            icon: Images,
            onPress: () => photoLibrary.pickPhoto().then(setPhoto, showFailure),
          },
          hasPhoto && {
            label: 'Remove photo',
            icon: Trash2,
            isDestructive: true,
            onPress: () => field.onChange({ kind: 'none' }),
          },
        ]}
      />
      {cameraState === 'open' && (
        <camera.CaptureModal
          onCapture={setPhoto}
          onCancel={() => setPhoto(null)}
          onError={showFailure}
        />
      )}
    </Stack>
  );
}

function PhotoPreview({
  name,
  photo,
}: {
  name: string;
  photo: PhotoValue;
}): ReactElement {
  switch (photo.kind) {
    case 'none':
      return <IconHalo icon={Camera} size={PHOTO_SIZE} />;
    case 'saved':
      return (
        <MemberAvatar
          member={{ name, photoId: photo.photoId }}
          size={PHOTO_SIZE}
        />
      );
    case 'new':
      return (
        <Avatar
          name={name}
          imageUri={buildJpegUri(photo.base64)}
          size={PHOTO_SIZE}
        />
      );
  }
}

const styles = StyleSheet.create({
  target: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
});
