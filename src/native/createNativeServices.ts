import { createPushGateway } from '../services';
import type { Services } from '../services';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { dateTimePicker } from './dateTimePicker';
import { documentPicker } from './documentPicker';
import { externalApps } from './externalApps';
import { fileSharing } from './fileSharing';
import { haptics } from './haptics';
import { keyValueStorage } from './keyValueStorage';
import { createLocalNotifications } from './localNotifications';
import { createPasskeys } from './passkeys';
import { pdfRenderer } from './pdfRenderer';
import { photoLibrary } from './photoLibrary';
import { getServerUrl } from './serverUrl';
import { tokenStorage } from './tokenStorage';

export function createNativeServices(): Services {
  const localNotifications = createLocalNotifications();
  return {
    serverUrl: getServerUrl(),
    camera,
    connectivity,
    crashReporter: createCrashReporter(),
    dateTimePicker,
    documentPicker,
    externalApps,
    fileSharing,
    haptics,
    keyValueStorage,
    localNotifications,
    passkeys: createPasskeys(),
    pdfRenderer,
    photoLibrary,
    pushGateway: createPushGateway(localNotifications),
    tokenStorage,
  };
}
