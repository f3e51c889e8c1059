import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useCallback, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import {
  Button,
  CardsSkeleton,
  EmptyState,
  PermissionDeniedState,
  ScreenHeader,
  ScrollScreen,
} from '../../components';
import { useNavigateToTab } from '../../navigation/useNavigateToTab';
import { reportError, useServices } from '../../services';
import { useSelectedBranch } from '../../store';
import { colors, radii } from '../../theme';
import { useOpenAppSettings } from '../settings/useOpenAppSettings';
import { ScanResultCard } from './ScanResultCard';
import { usePassScan } from './usePassScan';

type CameraStatus = 'requesting' | 'ready' | 'denied' | 'failed';

export function ScanPassScreen(): ReactElement {
  const { camera } = useServices();
  const branch = useSelectedBranch();
  const navigateToTab = useNavigateToTab();
  const openAppSettings = useOpenAppSettings();
  const [status, setStatus] = useState<CameraStatus>('requesting');

  const handleError = useCallback((error: unknown) => {
    reportError('The QR scanner failed', error);
    setStatus('failed');
  }, []);

  const startCamera = useCallback(() => {
    camera
      .requestPermission()
      .then(
        isGranted => setStatus(isGranted ? 'ready' : 'denied'),
        handleError,
      );
  }, [camera, handleError]);

  useEffect(startCamera, [startCamera]);

  // Only a return from the settings asks again: the system prompt itself also changes AppState.
  function openSettingsThenRetry(): void {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        startCamera();
      }
    });
    openAppSettings();
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Scan a pass"
          subtitle={branch.name}
          leading="close"
        />
      }
      footer={
        <Button
          variant="secondary"
          label="Find by name"
          onPress={() =>
            navigateToTab('Attendance', { shouldFocusSearch: true })
          }
        />
      }
    >
      {status === 'requesting' && <CardsSkeleton heights={[124, 400]} />}
      {status === 'ready' && <Scanner onError={handleError} />}
      {status === 'denied' && (
        <PermissionDeniedState
          icon={CameraOff}
          title="Camera access is off"
          message="Allow the camera in the phone’s settings to scan passes."
          onOpenSettings={openSettingsThenRetry}
        />
      )}
      {status === 'failed' && (
        <EmptyState
          icon={CameraOff}
          tone="danger"
          title="The camera didn’t start"
          message="Another app may be using it."
          action={{ label: 'Try again', onPress: startCamera }}
        />
      )}
    </ScrollScreen>
  );
}

function Scanner({
  onError,
}: {
  onError: (error: unknown) => void;
}): ReactElement {
  const { QrScanner } = useServices().camera;
  const { result, handleScan, refusalSheet } = usePassScan();
  return (
    <>
      {/* Above the camera, where the toast with Undo does not cover it. */}
      <ScanResultCard result={result} />
      <View style={styles.viewfinder}>
        <QrScanner
          isActive={useIsFocused()}
          onScan={handleScan}
          onError={onError}
        />
        <View style={styles.target} />
      </View>
      {refusalSheet}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.backdrop,
  },
  target: {
    width: '60%',
    maxWidth: 220,
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.sheet,
    pointerEvents: 'none',
  },
});
