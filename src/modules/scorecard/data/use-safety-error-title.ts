import { useTranslation } from 'react-i18next';

import { useCatalogue } from '@/lib/catalogue';
import { useTranslatedField } from '@/lib/i18n';

export function useSafetyErrorTitle(): (ruleId: string) => string {
  const { t } = useTranslation('scorecard');
  const translateField = useTranslatedField();
  const { safetyRulesById } = useCatalogue();
  return (ruleId) => {
    const rule = safetyRulesById.get(ruleId);
    return rule ? translateField(rule, 'title') : t('safetyError.title');
  };
}
