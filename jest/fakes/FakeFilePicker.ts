import type {
  FilePicker,
  PickResult,
} from '../../src/native/filePicker/FilePicker';

export class FakeFilePicker implements FilePicker {
  /** What every pick resolves to. */
  result: PickResult = {outcome: 'cancelled'};

  async pickPhoto() {
    return this.result;
  }

  async pickVideo() {
    return this.result;
  }

  async pickDocument() {
    return this.result;
  }
}
