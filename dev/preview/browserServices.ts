import type {AppServices} from '../../src/native/services';
import {FakePurchases} from '../purchases/FakePurchases';
import {browserCrashReporter} from './adapters/browserCrashReporter';
import {browserFilePicker} from './adapters/browserFilePicker';
import {browserFileSharing} from './adapters/browserFileSharing';
import {browserFileStorage} from './adapters/browserFileStorage';
import {browserFileUploader} from './adapters/browserFileUploader';
import {BrowserKeepAwake} from './adapters/BrowserKeepAwake';
import {BrowserNotificationScheduler} from './adapters/BrowserNotificationScheduler';
import {BrowserPdfViewer} from './adapters/BrowserPdfViewer';
import {browserTokenStorage} from './adapters/browserTokenStorage';
import {cookieAccountStorage} from './adapters/cookieAccountStorage';

export const fakePurchases = new FakePurchases(cookieAccountStorage);

export const browserServices: AppServices = {
  // Vite proxies this path to the API server.
  apiUrl: `${window.location.origin}/api`,
  crashReporter: browserCrashReporter,
  filePicker: browserFilePicker,
  fileSharing: browserFileSharing,
  fileStorage: browserFileStorage,
  fileUploader: browserFileUploader,
  keepAwake: new BrowserKeepAwake(),
  notificationScheduler: new BrowserNotificationScheduler(),
  PdfViewer: BrowserPdfViewer,
  purchases: fakePurchases,
  // A browser has no screen reader focus apart from the keyboard's.
  screenReader: {moveFocus() {}},
  tokenStorage: browserTokenStorage,
};
