import { useTranslation } from 'react-i18next';

import type { FeedbackItem } from '@/lib/api';
import { useCatalogue } from '@/lib/catalogue';
import { useTranslatedField } from '@/lib/i18n';

export interface FeedbackLine {
  /** Undefined when the rule or exercise that it comes from has left the catalogue. */
  comment?: string;
  /** The learner's words. */
  quote?: string;
  correction?: string;
}

/** Returns the function that words a feedback item of the lesson or scenario `refId`. */
export function useFeedbackLine(refId: string): (item: FeedbackItem) => FeedbackLine {
  const { t } = useTranslation('scorecard', { keyPrefix: 'feedback' });
  const translateField = useTranslatedField();
  const { safetyRulesById, languageRules, lessonsById } = useCatalogue();

  function getRulePractice(ruleId: string) {
    const rule = safetyRulesById.get(ruleId);
    return rule ? translateField(rule, 'practice') : t('removedRule');
  }

  return (item) => {
    switch (item.kind) {
      case 'radio_procedure':
        return { comment: t('radioProcedure', { count: item.callCount }) };
      case 'repeat_requested':
        return { comment: t('repeatRequested'), quote: item.quote };
      case 'over_and_out':
        return { comment: t('overAndOut'), quote: item.quote };
      case 'safe_first_attempt':
        return {
          comment: t('safeFirstAttempt', { practice: getRulePractice(item.ruleId) }),
          quote: item.quote,
        };
      case 'corrected_on_retry':
        return {
          ...item,
          comment: t('correctedOnRetry', { practice: getRulePractice(item.ruleId) }),
        };
      case 'key_terms_used':
        return { comment: t('keyTermsUsed', { terms: item.terms.join(', ') }) };
      case 'key_terms_missed':
        return { comment: t('keyTermsMissed'), correction: item.terms.join(', ') };
      case 'facts_missed':
        return { comment: t('factsMissed'), quote: item.quote, correction: item.facts.join(', ') };
      case 'language_error': {
        const rule = languageRules.find(({ id }) => id === item.languageRuleId);
        return { ...item, comment: rule && translateField(rule, 'explanation') };
      }
      case 'correct_answer':
      case 'wrong_answer': {
        const exercise = lessonsById.get(refId)?.exercises.find(({ id }) => id === item.exerciseId);
        return {
          ...item,
          comment: exercise && translateField(exercise, 'explanation'),
        };
      }
      case 'model_comment':
        return item;
    }
  };
}
