export { i18n } from './i18n';
export { getDeviceLanguage, LANGUAGE_NAMES } from './languages';
export { setUiLanguage, useUiLanguage } from './ui-language';
export { useErrorMessage } from './use-error-message';
export { useDateFormat } from './use-date-format';
