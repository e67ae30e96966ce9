export { ScorecardScreen } from './ui/ScorecardScreen';
