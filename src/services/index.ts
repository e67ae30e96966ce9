export { triggerHaptic } from './haptics';
export type { KeyValuePair, KeyValueStore } from './key-value-store';
export type { Services } from './services';
export { ServicesProvider, useServices } from './ServicesProvider';
export type { TokenStore } from './token-store';
