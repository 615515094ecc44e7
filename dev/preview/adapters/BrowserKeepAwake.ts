import type {KeepAwake} from '../../../src/native/keepAwake/KeepAwake';

export class BrowserKeepAwake implements KeepAwake {
  private lock?: Promise<WakeLockSentinel | undefined>;

  async activate(): Promise<void> {
    // Hidden and headless pages are refused the lock, which is harmless in a preview.
    this.lock ??= navigator.wakeLock?.request('screen').catch(() => undefined);
    await this.lock;
  }

  async deactivate(): Promise<void> {
    const lock = this.lock;
    this.lock = undefined;
    await (await lock)?.release();
  }
}
