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

const QUOTED_WORD_COUNT = 8;

const COMMENTS: Record<UiLanguage, { complete: string; incomplete: string; misworded: string }> = {
  en: { complete: 'You gave every fact.', incomplete: 'Also mention', misworded: 'Say' },
  es: { complete: 'Diste todos los datos.', incomplete: 'Menciona también', misworded: 'Di' },
  pt: { complete: 'Você deu todos os dados.', incomplete: 'Mencione também', misworded: 'Diga' },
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

  async matchIntent({ userId, transcript, node }: IntentRequest): Promise<string | null> {
    const [{ intent }, rules, synonymGroups] = await Promise.all([
      this.scripts.simulateRequest(userId),
      findPublishedItems(this.database, 'safety_rule', node.safetyRuleIds),
      findPublishedItems(this.database, 'synonym_group'),
    ]);
    return intent === undefined ? matchIntent({ transcript, node, rules, synonymGroups }) : intent;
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
    const { complete, incomplete, misworded } = COMMENTS[language];
    const corrections = languageErrors.map(
      ({ quote, correction }) => `“${quote}”: ${misworded} “${correction}”.`,
    );
    const quote = quoteFirstWords(transcript);
    if (missedFacts.length === 0) {
      return { score, maintain: [`${quote}: ${complete}`], correct: corrections };
    }
    const omission = `${quote}: ${incomplete} “${missedFacts.join('”, “')}”.`;
    return { score, maintain: [], correct: [omission, ...corrections] };
  }
}
