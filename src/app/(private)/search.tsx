export { SearchScreen as default } from '@/modules/learn';
