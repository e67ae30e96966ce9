export { useLastSafetyResult } from './data/use-last-safety-result';
export { countCorrections } from './logic/count-corrections';
export { ScorecardScreen } from './ui/ScorecardScreen';
