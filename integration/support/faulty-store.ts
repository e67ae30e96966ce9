import { FakeKeyValueStore } from '@dev/services/fake-key-value-store';

interface WriteFault {
  /** The count of writes that succeed before the fault. */
  successCount: number;
  /** A crash fails every later write too, until the app restarts. */
  isCrash: boolean;
}

export class InjectedWriteError extends Error {}

export class FaultyStore extends FakeKeyValueStore {
  hasCrashed = false;
  private fault: WriteFault | null = null;

  scheduleFault(fault: WriteFault): void {
    this.fault = { ...fault };
  }

  clearFault(): void {
    this.fault = null;
    this.hasCrashed = false;
  }

  override async multiSet(entries: readonly (readonly [string, string])[]) {
    this.injectFault();
    await super.multiSet(entries);
  }

  override async multiRemove(keys: readonly string[]) {
    this.injectFault();
    await super.multiRemove(keys);
  }

  private injectFault(): void {
    if (this.hasCrashed) throw new InjectedWriteError('The process has crashed');
    if (!this.fault) return;
    this.fault.successCount -= 1;
    if (this.fault.successCount >= 0) return;
    this.hasCrashed = this.fault.isCrash;
    this.fault = null;
    throw new InjectedWriteError('The write failed');
  }
}
