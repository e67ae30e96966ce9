import type { UiLanguage } from '@caplamp/domain/common';
import {
  listQuotablePhrases,
  scoreAgainstAnswerKey,
  type AnswerKeyResult,
  type LanguageRule,
  type ModelFeedback,
} from '@caplamp/domain/scoring';

import type { FeedbackRequest } from '../src/gateways/language-model';
import { listRubricTexts } from '../src/gateways/reference-texts';

/** An answer key does not mark its safety facts, so any missed fact caps the score of writing. */
const MAX_INCOMPLETE_SCORE = 50;
/** The real model's limit for unsafe writing. */
const MAX_UNSAFE_SCORE = 30;
const PROHIBITION = /^(do not|must not|never|no entry)\b/i;
const QUOTED_WORD_COUNT = 16;
/** A shorter phrase means little without its sentence. */
const MIN_PRAISED_WORD_COUNT = 3;

/** Every argument is already in quotation marks. */
interface CommentFormats {
  formatPraise: (phrase: string) => string;
  formatOmission: (answer: string, facts: string) => string;
  formatCorrection: (mistake: string, correction: string) => string;
}

const COMMENT_FORMATS: Record<UiLanguage, CommentFormats> = {
  en: {
    formatPraise: (phrase) => `You gave a key fact with ${phrase}.`,
    formatOmission: (answer, facts) => `Add ${facts} to your answer ${answer}`,
    formatCorrection: (mistake, correction) => `Use ${correction} instead of ${mistake}.`,
  },
  es: {
    formatPraise: (phrase) => `Diste un dato clave con ${phrase}.`,
    formatOmission: (answer, facts) => `Agrega ${facts} a tu respuesta ${answer}`,
    formatCorrection: (mistake, correction) => `Usa ${correction} en vez de ${mistake}.`,
  },
  pt: {
    formatPraise: (phrase) => `Você deu uma informação importante com ${phrase}.`,
    formatOmission: (answer, facts) => `Acrescente ${facts} à sua resposta ${answer}`,
    formatCorrection: (mistake, correction) => `Use ${correction} em vez de ${mistake}.`,
  },
};

function quoteFirstWords(text: string): string {
  const words = text.split(/\s+/);
  const ellipsis = words.length > QUOTED_WORD_COUNT ? '…' : '';
  return `“${words.slice(0, QUOTED_WORD_COUNT).join(' ')}${ellipsis}”`;
}

/** The longest quotable phrase that states a fact on its own. */
function findFactQuote(
  { transcript, rubric }: FeedbackRequest,
  languageRules: LanguageRule[],
): string | undefined {
  const { answerKey } = rubric;
  const referenceTexts = listRubricTexts(rubric);
  return listQuotablePhrases({ transcript, referenceTexts, languageRules }).find((phrase) => {
    const { missedFacts } = scoreAgainstAnswerKey({
      transcript: phrase,
      answerKey,
      languageRules: [],
    });
    const statesFact = missedFacts.length < answerKey.facts.length;
    return statesFact && phrase.split(' ').length >= MIN_PRAISED_WORD_COUNT;
  });
}

function capWritingScore({ score, missedFacts }: AnswerKeyResult): number {
  if (missedFacts.length === 0) return score;
  const lacksProhibition = missedFacts.some((fact) => PROHIBITION.test(fact));
  return Math.min(score, lacksProhibition ? MAX_UNSAFE_SCORE : MAX_INCOMPLETE_SCORE);
}

export function createFakeFeedback(
  request: FeedbackRequest,
  keyResult: AnswerKeyResult,
  languageRules: LanguageRule[],
): ModelFeedback {
  const { score, missedFacts, languageErrors } = keyResult;
  // A role-play's scorecard already lists the verified quotes and the answer key's findings.
  if (request.rubric.medium === 'speech') return { score, maintain: [], correct: [] };

  const { formatPraise, formatOmission, formatCorrection } = COMMENT_FORMATS[request.language];
  const isComplete = missedFacts.length === 0;
  const factQuote = isComplete && findFactQuote(request, languageRules);
  const maintain = factQuote ? [formatPraise(`“${factQuote}”`)] : [];

  const omissions = isComplete
    ? []
    : [formatOmission(quoteFirstWords(request.transcript), `“${missedFacts.join('”, “')}”`)];
  const corrections = languageErrors.map(({ quote, correction }) =>
    formatCorrection(`“${quote}”`, `“${correction}”`),
  );
  return { score: capWritingScore(keyResult), maintain, correct: [...omissions, ...corrections] };
}
