import { getTranslatedPrompt, hasSingleGap } from '@caplamp/domain/lesson';
import { useTranslation } from 'react-i18next';

import type { FeedbackItem } from '@/lib/api';
import { useCatalogue } from '@/lib/catalogue';
import { useTranslatedField, useUiLanguage } from '@/lib/i18n';
import { findVocabItem } from '@/modules/vocabulary';

import {
  findFactExample,
  findQuoteExample,
  findTermExample,
  type Example,
} from '../logic/find-examples';

export interface MissedTerm {
  term: string;
  /** In the interface language. */
  meaning?: string;
  example?: Example;
}

export interface FeedbackLine {
  /** The lesson question that `quote` answers. */
  question?: string;
  /** Undefined when the rule or exercise that it comes from has left the catalogue. */
  comment?: string;
  /** The learner's words. */
  quote?: string;
  correction?: string;
  modelPhrase?: Example;
  missedTerms?: MissedTerm[];
}

/** Returns the function that words a feedback item of the lesson or scenario `refId`. */
export function useFeedbackLine(refId: string): (item: FeedbackItem) => FeedbackLine {
  const { t } = useTranslation('scorecard', { keyPrefix: 'feedback' });
  const translateField = useTranslatedField();
  const uiLanguage = useUiLanguage();
  const { safetyRulesById, languageRules, lessonsById, scenariosById, vocabItemsById } =
    useCatalogue();
  const nodes =
    scenariosById.get(refId)?.nodes.flatMap((node) => (node.terminal ? [] : node)) ?? [];

  function getRulePractice(ruleId: string) {
    const rule = safetyRulesById.get(ruleId);
    return rule ? translateField(rule, 'practice') : t('removedRule');
  }

  function describeTerm(term: string): MissedTerm {
    const vocabItem = findVocabItem(term, [...vocabItemsById.values()]);
    const modelPhrases = nodes
      .filter(({ answerKey }) => answerKey.keyTerms.includes(term))
      .map(({ modelPhrase }) => modelPhrase);
    if (!vocabItem) return { term, example: findTermExample(modelPhrases, term) };

    const meaning =
      uiLanguage === 'en' ? vocabItem.definition : vocabItem.equivalents[uiLanguage].join(', ');
    const example = findTermExample([vocabItem.example, ...modelPhrases], term);
    if (example?.span || vocabItem.term === term) return { term, meaning, example };
    // `term` is a variant, and the example has the item's own term.
    return {
      term: `${term} / ${vocabItem.term}`,
      meaning,
      example: findTermExample([vocabItem.example], vocabItem.term),
    };
  }

  return (item) => {
    switch (item.kind) {
      case 'radio_procedure':
        return { comment: t('radioProcedure', { count: item.callCount }) };
      case 'repeat_requested':
        return { comment: t('repeatRequested'), quote: item.quote };
      case 'over_and_out':
        return { comment: t('overAndOut'), quote: item.quote };
      case 'safe_first_attempt': {
        const comment = t('safeFirstAttempt', { practice: getRulePractice(item.ruleId) });
        const modelPhrase = findQuoteExample(nodes, item);
        return modelPhrase ? { comment, modelPhrase } : { comment, quote: item.quote };
      }
      case 'corrected_on_retry':
        return {
          ...item,
          comment: t('correctedOnRetry', { practice: getRulePractice(item.ruleId) }),
        };
      case 'key_terms_used':
        return { comment: t('keyTermsUsed', { terms: item.terms.join(', ') }) };
      case 'key_terms_missed':
        return { comment: t('keyTermsMissed'), missedTerms: item.terms.map(describeTerm) };
      case 'facts_missed':
        return {
          comment: t('factsMissed'),
          quote: item.quote,
          correction: item.facts.join(', '),
          modelPhrase: findFactExample(nodes, item.facts),
        };
      case 'language_error': {
        const rule = languageRules.find(({ id }) => id === item.languageRuleId);
        return { ...item, comment: rule && translateField(rule, 'explanation') };
      }
      case 'correct_answer':
      case 'wrong_answer': {
        const exercise = lessonsById.get(refId)?.exercises.find(({ id }) => id === item.exerciseId);
        if (!exercise) return item;
        // The quote of a gap exercise is already its whole sentence.
        const question = hasSingleGap(exercise.prompt)
          ? undefined
          : getTranslatedPrompt(exercise, uiLanguage);
        return { ...item, question, comment: translateField(exercise, 'explanation') };
      }
      case 'model_comment':
        return item;
    }
  };
}
