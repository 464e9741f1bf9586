/** Waits for one thing at a time: each wait replaces the one before. */
export class Timer {
  private handle: ReturnType<typeof setTimeout> | undefined;

  after(ms: number, action: () => void): void {
    this.cancel();
    this.handle = setTimeout(action, ms);
  }

  cancel(): void {
    clearTimeout(this.handle);
  }
}
