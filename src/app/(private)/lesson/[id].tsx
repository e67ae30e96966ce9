export { LessonScreen as default } from '@/modules/lesson';
