import type {NotificationTarget, TapListener} from './NotificationScheduler';

/** Delivers taps to one listener, and holds the latest tap while there is none. */
export class TapDispatcher {
  private listener?: TapListener;
  private pendingTarget?: NotificationTarget;

  dispatchTap(target: NotificationTarget): void {
    this.pendingTarget = this.listener ? undefined : target;
    this.listener?.(target);
  }

  setListener(listener: TapListener): () => void {
    this.listener = listener;
    if (this.pendingTarget) {
      this.dispatchTap(this.pendingTarget);
    }
    return () => {
      if (this.listener === listener) {
        this.listener = undefined;
      }
    };
  }
}
