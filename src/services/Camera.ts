import type { ComponentType } from 'react';

export interface CaptureModalProps {
  /** Receives the photo as base64 JPEG, without a `data:` prefix. */
  onCapture: (jpegBase64: string) => void;
  onCancel: () => void;
  onError: (error: unknown) => void;
}

export interface QrScannerProps {
  isActive: boolean;
  /** Called for every frame in which a QR code is visible. */
  onScan: (text: string) => void;
  onError: (error: unknown) => void;
}

export interface Camera {
  /** Prompts the user if the system still allows it, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Full-screen viewfinder. Mount it once permission is granted; unmount it in each callback. */
  CaptureModal: ComponentType<CaptureModalProps>;
  /** A viewfinder that fills its parent. Mount it once permission is granted. */
  QrScanner: ComponentType<QrScannerProps>;
}
