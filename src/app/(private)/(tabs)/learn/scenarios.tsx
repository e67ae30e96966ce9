export { ScenariosScreen as default } from '@/modules/learn';
