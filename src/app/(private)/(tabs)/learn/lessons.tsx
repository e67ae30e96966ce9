export { LessonsScreen as default } from '@/modules/learn';
