import { setImmediate } from 'node:timers/promises';

export const NETWORK_FAULTS = [
  'none',
  'drop_request',
  'drop_response',
  'duplicate_request',
  'delay_request',
  'delay_response',
  'deliver_after_timeout',
] as const;

type NetworkFault = (typeof NETWORK_FAULTS)[number];

/** Carries requests to `handleRequest`. Delayed messages wait for `releaseMessage`, in any order. */
export class FaultyNetwork {
  /** One is consumed by each request. */
  faults: NetworkFault[] = [];
  private readonly delayedMessages: (() => void)[] = [];
  private readonly activeDeliveries = new Set<Promise<Response>>();

  constructor(private readonly handleRequest: (request: Request) => Promise<Response>) {}

  readonly fetch: typeof fetch = async (input) => {
    const request = new Request(input);
    switch (this.faults.shift() ?? 'none') {
      case 'none':
        return this.deliverRequest(request);
      case 'duplicate_request':
        void this.deliverRequest(request.clone());
        return this.deliverRequest(request);
      case 'delay_request':
        await this.waitForRelease();
        return this.deliverRequest(request);
      case 'delay_response':
        return this.deliverRequest(request).finally(() => this.waitForRelease());
      case 'drop_request':
        break;
      case 'drop_response':
        await this.deliverRequest(request);
        break;
      case 'deliver_after_timeout':
        void this.waitForRelease().then(() => this.deliverRequest(request));
        break;
    }
    throw new TypeError('Network request failed');
  };

  /** `index` wraps around the count of delayed messages. */
  releaseMessage(index: number): void {
    if (this.delayedMessages.length === 0) return;
    const [release] = this.delayedMessages.splice(index % this.delayedMessages.length, 1);
    release?.();
  }

  /** Ends the faults and delivers the delayed messages, newest first. */
  async clearFaults(): Promise<void> {
    this.faults = [];
    while (this.delayedMessages.length > 0) {
      this.releaseMessage(this.delayedMessages.length - 1);
      await this.waitUntilIdle();
    }
  }

  /** Resolves when every request has been answered, dropped or delayed. */
  async waitUntilIdle(): Promise<void> {
    do {
      await Promise.all(this.activeDeliveries);
      await setImmediate();
    } while (this.activeDeliveries.size > 0);
  }

  private waitForRelease(): Promise<void> {
    return new Promise((resolve) => this.delayedMessages.push(resolve));
  }

  private deliverRequest(request: Request): Promise<Response> {
    const delivery = this.handleRequest(request);
    this.activeDeliveries.add(delivery);
    return delivery.finally(() => this.activeDeliveries.delete(delivery));
  }
}
