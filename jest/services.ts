import {FakeFilePicker} from './fakes/FakeFilePicker';
import {FakeFileSharing} from './fakes/FakeFileSharing';
import {FakeFileUploader} from './fakes/FakeFileUploader';
import {FakeKeepAwake} from './fakes/FakeKeepAwake';
import {FakeNotificationScheduler} from './fakes/FakeNotificationScheduler';
import {FakePdfViewer} from './fakes/FakePdfViewer';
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
    tokenStorage: new InMemoryTokenStorage(),
  };
}
