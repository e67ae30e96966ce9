export { LearnerProvider } from './ui/LearnerProvider';
export { SyncStrip } from './ui/SyncStrip';
