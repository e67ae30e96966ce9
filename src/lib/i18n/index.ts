export { capitalizeText } from './capitalize-text';
export { i18n } from './i18n';
export { LANGUAGE_NAMES } from './languages';
export { setUiLanguage, useTranslationLanguages, useUiLanguage } from './ui-language';
export { useDateFormat } from './use-date-format';
export { useErrorMessage } from './use-error-message';
export { useTranslatedField } from './use-translated-field';
