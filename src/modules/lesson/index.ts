export { useResumableLesson } from './data/use-stored-lesson';
export { LessonScreen } from './ui/LessonScreen';
export { WrittenAnswers } from './ui/WrittenAnswers';
