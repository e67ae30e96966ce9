export { ProgressScreen } from './ui/ProgressScreen';
