import type { UiLanguage } from '@caplamp/domain/common';
import { matchIntent } from '@caplamp/domain/intent';
import { scoreAgainstAnswerKey, type ModelFeedback } from '@caplamp/domain/scoring';

import { findPublishedItems } from '../src/catalogue/published/find-published';
import type { Database } from '../src/db/database';
import type {
  FeedbackRequest,
  IntentRequest,
  LanguageModel,
  SafetyCheckRequest,
} from '../src/gateways/language-model';
import type { ModelScripts } from './model-scripts';

const QUOTED_WORD_COUNT = 16;

/** Every argument is already in quotation marks. */
interface CommentFormats {
  formatPraise: (answer: string) => string;
  formatOmission: (answer: string, facts: string) => string;
  formatCorrection: (mistake: string, correction: string) => string;
}

const COMMENT_FORMATS: Record<UiLanguage, CommentFormats> = {
  en: {
    formatPraise: (answer) => `You gave all the facts in ${answer}`,
    formatOmission: (answer, facts) => `Add ${facts} to your answer ${answer}`,
    formatCorrection: (mistake, correction) => `Use ${correction} instead of ${mistake}.`,
  },
  es: {
    formatPraise: (answer) => `Diste todos los datos en ${answer}`,
    formatOmission: (answer, facts) => `Agrega ${facts} a tu respuesta ${answer}`,
    formatCorrection: (mistake, correction) => `Usa ${correction} en vez de ${mistake}.`,
  },
  pt: {
    formatPraise: (answer) => `Você deu todas as informações em ${answer}`,
    formatOmission: (answer, facts) => `Acrescente ${facts} à sua resposta ${answer}`,
    formatCorrection: (mistake, correction) => `Use ${correction} em vez de ${mistake}.`,
  },
};

function quoteFirstWords(text: string): string {
  const words = text.split(/\s+/);
  const ellipsis = words.length > QUOTED_WORD_COUNT ? '…' : '';
  return `“${words.slice(0, QUOTED_WORD_COUNT).join(' ')}${ellipsis}”`;
}

/** Gives scripted replies, else those of the phone's offline matcher and answer key. */
export class FakeLanguageModel implements LanguageModel {
  constructor(
    private readonly database: Database,
    private readonly scripts: ModelScripts,
  ) {}

  /** No code can judge an `ai_check` rule, so only a script reports a violation. */
  async checkSafety({ userId }: SafetyCheckRequest): Promise<string[]> {
    const { violatedRuleIds = [] } = await this.scripts.simulateRequest(userId);
    return violatedRuleIds;
  }

  /** The matcher runs during the scripted delay, so that a call takes that delay and no longer. */
  async matchIntent(request: IntentRequest): Promise<string | null> {
    const [{ intent }, matchedIntent] = await Promise.all([
      this.scripts.simulateRequest(request.userId),
      this.runOfflineMatcher(request),
    ]);
    return intent === undefined ? matchedIntent : intent;
  }

  private async runOfflineMatcher({ transcript, node }: IntentRequest): Promise<string | null> {
    const [rules, synonymGroups] = await Promise.all([
      findPublishedItems(this.database, 'safety_rule', node.safetyRuleIds),
      findPublishedItems(this.database, 'synonym_group'),
    ]);
    return matchIntent({ transcript, node, rules, synonymGroups });
  }

  async generateFeedback(request: FeedbackRequest): Promise<ModelFeedback> {
    const { userId, transcript, rubric, language } = request;
    const { feedback } = await this.scripts.simulateRequest(userId);
    if (feedback) return feedback;

    const { score, missedFacts, languageErrors } = scoreAgainstAnswerKey({
      transcript,
      answerKey: rubric.answerKey,
      languageRules: await findPublishedItems(this.database, 'language_rule'),
    });
    const { formatPraise, formatOmission, formatCorrection } = COMMENT_FORMATS[language];
    const corrections = languageErrors.map(({ quote, correction }) =>
      formatCorrection(`“${quote}”`, `“${correction}”`),
    );
    const quote = quoteFirstWords(transcript);
    const isComplete = missedFacts.length === 0;
    const omissions = isComplete ? [] : [formatOmission(quote, `“${missedFacts.join('”, “')}”`)];
    return {
      score,
      maintain: isComplete ? [formatPraise(quote)] : [],
      // A role-play's scorecard already lists the answer key's findings.
      correct: rubric.medium === 'speech' ? [] : [...omissions, ...corrections],
    };
  }
}
