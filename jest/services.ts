import {FakePurchases} from '../dev/purchases/FakePurchases';
import {FakeFilePicker} from './fakes/FakeFilePicker';
import {FakeFileSharing} from './fakes/FakeFileSharing';
import {FakeFileUploader} from './fakes/FakeFileUploader';
import {FakeKeepAwake} from './fakes/FakeKeepAwake';
import {FakeNotificationScheduler} from './fakes/FakeNotificationScheduler';
import {FakePdfViewer} from './fakes/FakePdfViewer';
import {InMemoryAccountStorage} from './fakes/InMemoryAccountStorage';
import {InMemoryFileStorage} from './fakes/InMemoryFileStorage';
import {InMemoryTokenStorage} from './fakes/InMemoryTokenStorage';

export function createTestServices() {
  return {
    apiUrl: 'https://api.example.test',
    crashReporter: {setUser: jest.fn(), reportError: jest.fn()},
    filePicker: new FakeFilePicker(),
    fileSharing: new FakeFileSharing(),
    fileStorage: new InMemoryFileStorage(),
    fileUploader: new FakeFileUploader(),
    keepAwake: new FakeKeepAwake(),
    notificationScheduler: new FakeNotificationScheduler(),
    PdfViewer: FakePdfViewer,
    purchases: new FakePurchases(new InMemoryAccountStorage()),
    screenReader: {moveFocus: jest.fn()},
    tokenStorage: new InMemoryTokenStorage(),
  };
}
