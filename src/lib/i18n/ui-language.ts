import type { UiLanguage } from '@caplamp/domain/common';
import { useTranslation } from 'react-i18next';

import { i18n } from './i18n';
import { resolveUiLanguage } from './languages';

export function useUiLanguage(): UiLanguage {
  return resolveUiLanguage(useTranslation().i18n.languages);
}

/** An English interface does not reveal the learner's first language, so it gets both. */
export function useTranslationLanguages(): Exclude<UiLanguage, 'en'>[] {
  const uiLanguage = useUiLanguage();
  return uiLanguage === 'en' ? ['es', 'pt'] : [uiLanguage];
}

export function setUiLanguage(language: UiLanguage): void {
  void i18n.changeLanguage(language);
}
