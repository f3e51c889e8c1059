import type { Services } from '../../src/services';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { dateTimePicker } from './dateTimePicker';
import { documentPicker, photoLibrary } from './filePickers';
import { fileSharing, pdfRenderer } from './files';
import { localNotifications, pushGateway } from './notifications';
import { externalApps, haptics } from './recordedCalls';
import { keyValueStorage, tokenStorage } from './storage';

export function createBrowserServices(serverUrl: string): Services {
  return {
    serverUrl,
    camera,
    connectivity,
    dateTimePicker,
    documentPicker,
    externalApps,
    fileSharing,
    haptics,
    keyValueStorage,
    localNotifications,
    pdfRenderer,
    photoLibrary,
    pushGateway,
    tokenStorage,
  };
}
