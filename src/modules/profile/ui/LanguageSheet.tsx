import { UI_LANGUAGES, type UiLanguage } from '@caplamp/domain/common';
import { useTranslation } from 'react-i18next';

import { SelectSheet } from '@/components';
import { LANGUAGE_NAMES, useUiLanguage } from '@/lib/i18n';

const LANGUAGE_OPTIONS = UI_LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

interface LanguageSheetProps {
  visible: boolean;
  onChange: (language: UiLanguage) => void;
  onDismiss: () => void;
}

export function LanguageSheet(props: LanguageSheetProps) {
  const { t } = useTranslation('profile');
  const language = useUiLanguage();
  return (
    <SelectSheet title={t('language')} options={LANGUAGE_OPTIONS} value={language} {...props} />
  );
}
