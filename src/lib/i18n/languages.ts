import { UI_LANGUAGES, type UiLanguage } from '@caplamp/domain/common';
import { getLocales } from 'expo-localization';

/** Each name is in its own language, so that a learner finds it from any other. */
export const LANGUAGE_NAMES: Record<UiLanguage, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
};

function isUiLanguage(languageCode: string | null): languageCode is UiLanguage {
  return UI_LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported language of `languageCodes`, or English. */
export function resolveUiLanguage(languageCodes: readonly (string | null)[]): UiLanguage {
  return languageCodes.find(isUiLanguage) ?? 'en';
}

export function getDeviceLanguage(): UiLanguage {
  return resolveUiLanguage(getLocales().map((locale) => locale.languageCode));
}
