export { useCardsDueLaterToday, useDueCards } from './data/use-cards';
export { ReviewScreen } from './ui/ReviewScreen';
export { SuspendedCardsScreen } from './ui/SuspendedCardsScreen';
