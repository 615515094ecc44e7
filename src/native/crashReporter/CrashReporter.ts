export interface CrashReporter {
  /** Tags later reports. No other user data is ever attached. */
  setUser(user: {id: string; role: string} | null): void;
  reportError(error: Error): void;
}
