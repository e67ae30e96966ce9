export { useResumablePlacement } from './data/use-stored-placement';
export { PlacementResultScreen } from './ui/PlacementResultScreen';
export { PlacementScreen } from './ui/PlacementScreen';
export { RetakeRow } from './ui/RetakeRow';
