import type { Services } from '../../src/services';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { crashReporter } from './crashReporter';
import { dateTimePicker } from './dateTimePicker';
import { documentPicker, photoLibrary } from './filePickers';
import { fileSharing, pdfRenderer } from './files';
import { localNotifications, pushGateway } from './notifications';
import { createPasskeys } from './passkeys';
import { externalApps, haptics } from './recordedCalls';
import { keyValueStorage, tokenStorage } from './storage';

export function createBrowserServices(serverUrl: string): Services {
  return {
    serverUrl,
    camera,
    connectivity,
    crashReporter,
    dateTimePicker,
    documentPicker,
    externalApps,
    fileSharing,
    haptics,
    keyValueStorage,
    localNotifications,
    passkeys: createPasskeys(serverUrl),
    pdfRenderer,
    photoLibrary,
    pushGateway,
    tokenStorage,
  };
}
