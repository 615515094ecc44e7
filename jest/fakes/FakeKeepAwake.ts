import type {KeepAwake} from '../../src/native/keepAwake/KeepAwake';

export class FakeKeepAwake implements KeepAwake {
  isActive = false;

  async activate() {
    this.isActive = true;
  }

  async deactivate() {
    this.isActive = false;
  }
}
