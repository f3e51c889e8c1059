import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useCallback, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { AppState, StyleSheet, useWindowDimensions, View } from 'react-native';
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

// What the header, the result, the toast and the footer need.
const RESERVED_HEIGHT = 450;
const MIN_VIEWFINDER_HEIGHT = 160;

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

  const viewfinderHeight = Math.max(
    useWindowDimensions().height - RESERVED_HEIGHT,
    MIN_VIEWFINDER_HEIGHT,
  );
  const isUnavailable = status === 'denied' || status === 'failed';
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Scan a pass"
          subtitle={branch.name}
          leading="close"
        />
      }
      contentStyle={isUnavailable && styles.centered}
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
      {status === 'requesting' && (
        <CardsSkeleton heights={[viewfinderHeight]} />
      )}
      {status === 'ready' && (
        <Scanner height={viewfinderHeight} onError={handleError} />
      )}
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
  height,
  onError,
}: {
  height: number;
  onError: (error: unknown) => void;
}): ReactElement {
  const { QrScanner } = useServices().camera;
  const { result, handleScan, refusalSheet } = usePassScan();
  return (
    <>
      <View style={[styles.viewfinder, { height }]}>
        <QrScanner
          isActive={useIsFocused()}
          onScan={handleScan}
          onError={onError}
        />
        <View style={styles.target} />
      </View>
      <ScanResultCard result={result} />
      {refusalSheet}
    </>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.backdrop,
  },
  target: {
    height: '80%',
    maxHeight: 220,
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.sheet,
    pointerEvents: 'none',
  },
});
