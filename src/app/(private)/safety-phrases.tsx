export { SafetyPhrasesScreen as default } from '@/modules/drill';
