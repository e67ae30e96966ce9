export { countCorrections } from './logic/count-corrections';
export { ScorecardScreen } from './ui/ScorecardScreen';
