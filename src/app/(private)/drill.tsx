export { DrillScreen as default } from '@/modules/drill';
