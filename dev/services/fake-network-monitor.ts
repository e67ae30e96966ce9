import type { NetworkMonitor } from '@/services';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  constructor(public isConnected = true) {}

  subscribe(listener: (isConnected: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}
