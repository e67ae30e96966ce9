export { useResumableLesson } from './data/use-stored-lesson';
export { LessonScreen } from './ui/LessonScreen';
