// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {createBugsnagCrashReporter} from './crashReporter/bugsnagCrashReporter';
import {nativeFilePicker} from './filePicker/nativeFilePicker';
import {nativeFileSharing} from './fileSharing/nativeFileSharing';
import {blobUtilFileStorage} from './fileStorage/blobUtilFileStorage';
import {blobUtilFileUploader} from './fileUploader/blobUtilFileUploader';
import {expoKeepAwake} from './keepAwake/expoKeepAwake';
import {NotifeeNotificationScheduler} from './notifications/NotifeeNotificationScheduler';
import {NativePdfViewer} from './pdfViewer/NativePdfViewer';
import {nativeScreenReader} from './screenReader/nativeScreenReader';
import type {AppServices} from './services';
import {keychainTokenStorage} from './tokenStorage/keychainTokenStorage';

interface BuildSettings {
  apiUrl: string;
  hasBugsnagKey: boolean;
}

/** The services that debug and release builds share. Each entry point adds its own store. */
export function createNativeServices({
  apiUrl,
  hasBugsnagKey,
}: BuildSettings): Omit<AppServices, 'purchases'> {
  return {
    apiUrl,
    crashReporter: createBugsnagCrashReporter(hasBugsnagKey),
    filePicker: nativeFilePicker,
    fileSharing: nativeFileSharing,
    fileStorage: blobUtilFileStorage,
    fileUploader: blobUtilFileUploader,
    keepAwake: expoKeepAwake,
    notificationScheduler: new NotifeeNotificationScheduler(),
    PdfViewer: NativePdfViewer,
    screenReader: nativeScreenReader,
    tokenStorage: keychainTokenStorage,
  };
}
