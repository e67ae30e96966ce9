export { useMissedTerms } from './data/use-missed-terms';
export { countAddedTerms } from './logic/count-added-terms';
export { findVocabItem } from './logic/resolve-terms';
export { getProcessAppearance } from './ui/process-appearance';
export { TermCard } from './ui/TermCard';
export * from './ui/TermParts';
export { VocabSetProgress } from './ui/VocabSetProgress';
export { VocabSetScreen } from './ui/VocabSetScreen';
