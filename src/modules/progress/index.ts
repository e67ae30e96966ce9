export { ProgressScreen } from './ui/ProgressScreen';
export { ScorecardListScreen } from './ui/ScorecardListScreen';
