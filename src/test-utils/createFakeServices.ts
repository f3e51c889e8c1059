import { createPushGateway } from '../services';
import { createMemoryStorage } from './createMemoryStorage';
import type {
  AuthTokens,
  Connectivity,
  PdfRequest,
  Services,
  TokenStorage,
} from '../services';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export interface FakeServices extends Services {
  connectivity: FakeConnectivity;
}

function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

function createFakeTokenStorage(): TokenStorage {
  let storedTokens: AuthTokens | null = null;
  return {
    loadTokens: async () => storedTokens,
    saveTokens: async tokens => {
      storedTokens = tokens;
    },
    clearTokens: async () => {
      storedTokens = null;
    },
  };
}

function createAsyncMock(): jest.Mock {
  return jest.fn().mockResolvedValue(undefined);
}

/**
 * Storage and connectivity work in memory; every other method is a Jest mock. `CaptureModal` and
 * `Dialog` render nothing: read their props from `mock.lastCall` and call the callbacks.
 */
export function createFakeServices(
  overrides: Partial<FakeServices> = {},
): FakeServices {
  const localNotifications = overrides.localNotifications ?? {
    hasPermission: jest.fn().mockResolvedValue(true),
    requestPermission: jest.fn().mockResolvedValue(true),
    display: createAsyncMock(),
    replaceScheduled: createAsyncMock(),
    cancelAll: createAsyncMock(),
    onOpen: jest.fn(() => jest.fn()),
  };
  return {
    serverUrl: 'https://api.frontrack.test',
    camera: {
      requestPermission: jest.fn().mockResolvedValue(true),
      CaptureModal: jest.fn(() => null),
      QrScanner: jest.fn(() => null),
    },
    connectivity: createFakeConnectivity(),
    crashReporter: { setUser: jest.fn(), recordError: jest.fn() },
    dateTimePicker: { Dialog: jest.fn(() => null) },
    documentPicker: { pickSpreadsheet: jest.fn().mockResolvedValue(null) },
    externalApps: {
      openDialer: createAsyncMock(),
      openSms: createAsyncMock(),
      openWhatsApp: createAsyncMock(),
      openAppSettings: createAsyncMock(),
    },
    fileSharing: {
      shareFile: createAsyncMock(),
      shareTextFile: createAsyncMock(),
      shareRemoteFile: createAsyncMock(),
    },
    haptics: { trigger: jest.fn() },
    keyValueStorage: createMemoryStorage(),
    localNotifications,
    passkeys: {
      platform: null,
      deviceName: 'iPhone',
      createCredential: jest.fn(),
      getAssertion: jest.fn(),
    },
    pdfRenderer: {
      renderPdf: jest.fn(async ({ baseName }: PdfRequest) => ({
        uri: `file:///cache/${baseName}.pdf`,
        fileName: `${baseName}.pdf`,
        mimeType: 'application/pdf',
      })),
    },
    photoLibrary: { pickPhoto: jest.fn().mockResolvedValue(null) },
    pushGateway: createPushGateway(localNotifications),
    tokenStorage: createFakeTokenStorage(),
    ...overrides,
  };
}
