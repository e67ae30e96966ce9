export { DrillScreen } from './ui/DrillScreen';
export { SafetyPhrasesLink } from './ui/SafetyPhrasesLink';
export { SafetyPhrasesScreen } from './ui/SafetyPhrasesScreen';
