export { LearnLayout as default } from '@/modules/learn';
