export * from './attempt';
export * from './result';
export * from './schedule';
export { PLACEMENT_ITEM_COUNT } from './select-item';
export type { PlacementItem, PlacementState } from './types';
