export { VocabSetScreen as default } from '@/modules/vocabulary';
