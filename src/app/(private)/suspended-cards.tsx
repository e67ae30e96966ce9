export { SuspendedCardsScreen as default } from '@/modules/review';
