import { MAX_WRITING_ATTEMPT_COUNT } from '@caplamp/domain/lesson';
import { useTranslation } from 'react-i18next';

import { HintBox, SafetyErrorCard, Strong, Text, useAnnouncement } from '@/components';
import { useCatalogue } from '@/lib/catalogue';
import { useTranslatedField } from '@/lib/i18n';
import { getViolationMessage } from '@/modules/roleplay';

import type { UnsafeAttempt } from '../data/use-writing-check';

export function WritingSafetyBanner({ text, violation, attemptNumber }: UnsafeAttempt) {
  const { t } = useTranslation(['lesson', 'roleplay']);
  const translateField = useTranslatedField();
  // A stored answer can outlive its rule.
  const rule = useCatalogue().safetyRulesById.get(violation.ruleId);
  const remainingCount = MAX_WRITING_ATTEMPT_COUNT - attemptNumber;

  const { key, values } = getViolationMessage(violation, {
    transcript: text,
    ruleCode: violation.ruleCode,
    task: '',
  });
  const label = t('roleplay:safety.error');
  const title = rule ? translateField(rule, 'title') : t('roleplay:safety.reasons.unsafe_answer');
  const reason = t(`roleplay:safety.reasons.${key}`, values);
  const status =
    remainingCount > 0
      ? t('writing.attemptsLeft', { count: remainingCount })
      : t('writing.noAttemptsLeft');
  useAnnouncement(`${label}. ${title}. ${reason} ${status}`);

  return (
    <SafetyErrorCard label={label} title={title}>
      <Text variant="labelMedium" color="danger">
        {status}
      </Text>
      <Text>
        <Strong>{reason}</Strong> {rule && translateField(rule, 'description')}
      </Text>
      {rule && remainingCount > 0 && (
        <HintBox>
          <Text>{translateField(rule, 'correctionHint')}</Text>
        </HintBox>
      )}
    </SafetyErrorCard>
  );
}
