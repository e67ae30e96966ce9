export { WorkSettingsScreen as default } from '@/modules/settings';
