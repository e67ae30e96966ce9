import { getTranslatedField } from '@caplamp/domain/common';
import { useTranslation } from 'react-i18next';

import { useCatalogue } from '@/lib/catalogue';
import { useUiLanguage } from '@/lib/i18n';

export function useSafetyErrorTitle(): (ruleId: string) => string {
  const { t } = useTranslation('scorecard');
  const language = useUiLanguage();
  const { safetyRulesById } = useCatalogue();
  return (ruleId) => {
    const rule = safetyRulesById.get(ruleId);
    return rule ? getTranslatedField(rule, 'title', language) : t('safetyError.title');
  };
}
