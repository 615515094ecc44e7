/** Keeps the screen on between `activate` and `deactivate`. */
export interface KeepAwake {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}
