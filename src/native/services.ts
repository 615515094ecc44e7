import {createContext, useContext} from 'react';
import type {CrashReporter} from './crashReporter/CrashReporter';
import type {FilePicker} from './filePicker/FilePicker';
import type {FileSharing} from './fileSharing/FileSharing';
import type {FileStorage} from './fileStorage/FileStorage';
import type {FileUploader} from './fileUploader/FileUploader';
import type {KeepAwake} from './keepAwake/KeepAwake';
import type {NotificationScheduler} from './notifications/NotificationScheduler';
import type {PdfViewer} from './pdfViewer/PdfViewer';
import type {Purchases} from './purchases/Purchases';
import type {ScreenReader} from './screenReader/ScreenReader';
import type {TokenStorage} from './tokenStorage/TokenStorage';

/** What an entry point provides: the API's address and the libraries that need a phone. */
export interface AppServices {
  apiUrl: string;
  crashReporter: CrashReporter;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  fileStorage: FileStorage;
  fileUploader: FileUploader;
  keepAwake: KeepAwake;
  notificationScheduler: NotificationScheduler;
  PdfViewer: PdfViewer;
  purchases: Purchases;
  screenReader: ScreenReader;
  tokenStorage: TokenStorage;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called below ServicesContext');
  }
  return services;
}
