export { ScorecardListScreen as default } from '@/modules/progress';
