export { ProcessesScreen as default } from '@/modules/learn';
