import { createPushGateway } from '../services';
import type { Services } from '../services';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { dateTimePicker } from './dateTimePicker';
import { documentPicker } from './documentPicker';
import { externalApps } from './externalApps';
import { fileSharing } from './fileSharing';
import { haptics } from './haptics';
import { keyValueStorage } from './keyValueStorage';
import { createLocalNotifications } from './localNotifications';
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
    dateTimePicker,
    documentPicker,
    externalApps,
    fileSharing,
    haptics,
    keyValueStorage,
    localNotifications,
    pdfRenderer,
    photoLibrary,
    pushGateway: createPushGateway(localNotifications),
    tokenStorage,
  };
}
