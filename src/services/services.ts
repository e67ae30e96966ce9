import type { AudioPlayer } from './audio-player';
import type { AudioRecorder } from './audio-recorder';
import type { Clock } from './clock';
import type { KeyValueStore } from './key-value-store';
import type { NetworkMonitor } from './network-monitor';
import type { PushGateway } from './push-gateway';
import type { TokenStore } from './token-store';

/** The app's outside dependencies. An entry point or a test passes them in. */
export interface Services {
  /** Has no trailing slash. */
  apiBaseUrl: string;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  clock: Clock;
  fetch: typeof fetch;
  /** Returns a random UUID. */
  generateId: () => string;
  networkMonitor: NetworkMonitor;
  pushGateway: PushGateway;
  storage: KeyValueStore;
  tokenStore: TokenStore;
}
