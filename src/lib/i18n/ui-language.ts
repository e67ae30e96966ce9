import type { UiLanguage } from '@caplamp/domain/common';
import { useTranslation } from 'react-i18next';

import { i18n } from './i18n';
import { resolveUiLanguage } from './languages';

export function useUiLanguage(): UiLanguage {
  return resolveUiLanguage(useTranslation().i18n.languages);
}

export function setUiLanguage(language: UiLanguage): void {
  void i18n.changeLanguage(language);
}
