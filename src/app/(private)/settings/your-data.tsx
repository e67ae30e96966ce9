export { YourDataScreen as default } from '@/modules/settings';
