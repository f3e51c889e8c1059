import type { Camera } from './Camera';
import type { Connectivity } from './Connectivity';
import type { CrashReporter } from './CrashReporter';
import type { DateTimePicker } from './DateTimePicker';
import type { DocumentPicker } from './DocumentPicker';
import type { ExternalApps } from './ExternalApps';
import type { FileSharing } from './FileSharing';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocalNotifications } from './LocalNotifications';
import type { Passkeys } from './Passkeys';
import type { PdfRenderer } from './PdfRenderer';
import type { PhotoLibrary } from './PhotoLibrary';
import type { PushGateway } from './PushGateway';
import type { TokenStorage } from './TokenStorage';

/** The app's dependencies on the device. The entry point passes the implementations to `App`. */
export interface Services {
  /** Base URL of the API, without a trailing slash. */
  serverUrl: string;
  camera: Camera;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  dateTimePicker: DateTimePicker;
  documentPicker: DocumentPicker;
  externalApps: ExternalApps;
  fileSharing: FileSharing;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  localNotifications: LocalNotifications;
  passkeys: Passkeys;
  pdfRenderer: PdfRenderer;
  photoLibrary: PhotoLibrary;
  pushGateway: PushGateway;
  tokenStorage: TokenStorage;
}
