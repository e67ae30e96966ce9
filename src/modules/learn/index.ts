export { LearnLayout } from './ui/LearnLayout';
export { SearchScreen } from './ui/SearchScreen';
export { LessonsScreen, ProcessesScreen, ScenariosScreen } from './ui/TabScreens';
