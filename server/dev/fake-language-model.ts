import { matchIntent } from '@caplamp/domain/intent';
import { scoreNodeAnswer } from '@caplamp/domain/roleplay';
import {
  scoreAgainstAnswerKey,
  type LanguageRule,
  type ModelFeedback,
} from '@caplamp/domain/scoring';

import type { AnswerNode } from '../src/catalogue/items';
import { findPublishedItems } from '../src/catalogue/published/find-published';
import type { Database } from '../src/db/database';
import type {
  FeedbackRequest,
  IntentRequest,
  LanguageModel,
  SafetyCheckRequest,
} from '../src/gateways/language-model';
import { createFakeFeedback } from './fake-feedback';
import type { ModelScripts } from './model-scripts';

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

  async generateFeedback(request: FeedbackRequest): Promise<ModelFeedback> {
    const { feedback } = await this.scripts.simulateRequest(request.userId);
    if (feedback) return feedback;

    const languageRules = await findPublishedItems(this.database, 'language_rule');
    return createFakeFeedback(
      request,
      await this.scoreAnswer(request, languageRules),
      languageRules,
    );
  }

  private async runOfflineMatcher({ transcript, node }: IntentRequest): Promise<string | null> {
    const { safetyRules, synonymGroups } = await this.loadRuleContent(node);
    return matchIntent({ transcript, node, rules: safetyRules, synonymGroups });
  }

  private async scoreAnswer(
    { transcript, rubric }: FeedbackRequest,
    languageRules: LanguageRule[],
  ) {
    const { node, answerKey } = rubric;
    if (!node) return scoreAgainstAnswerKey({ transcript, answerKey, languageRules });
    const content = await this.loadRuleContent(node);
    return scoreNodeAnswer({ content, node, intent: null, transcript, languageRules });
  }

  private async loadRuleContent(node: AnswerNode) {
    const [safetyRules, synonymGroups] = await Promise.all([
      findPublishedItems(this.database, 'safety_rule', node.safetyRuleIds),
      findPublishedItems(this.database, 'synonym_group'),
    ]);
    return { safetyRules, synonymGroups };
  }
}
