export { DeleteAccountScreen } from './ui/DeleteAccountScreen';
export { SettingsScreen } from './ui/SettingsScreen';
export { WorkSettingsScreen } from './ui/WorkSettingsScreen';
export { YourDataScreen } from './ui/YourDataScreen';
