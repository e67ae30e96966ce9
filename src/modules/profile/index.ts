export { useProfile } from './data/use-profile';
export { useApplyUiLanguage, useRestoreUiLanguage } from './data/use-ui-language-storage';
export { DisplayNameField, isValidDisplayName } from './ui/DisplayNameField';
export { LanguageSheet } from './ui/LanguageSheet';
export { ProfileEffects } from './ui/ProfileEffects';
export { WorkSettingPicker } from './ui/WorkSettingPicker';
