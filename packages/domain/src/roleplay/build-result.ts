import type { Timestamp } from '../common';
import { calculateScoreTotals, type LanguageRule, type Scorecard, type Session } from '../scoring';
import type { RolePlayContent } from './content';
import { buildCorrectList, buildMaintainList, listMissedTerms } from './feedback-items';
import { getPhase } from './selectors';
import type { RolePlayState } from './state';
import { summarizeTurn } from './summarize-turn';

/**
 * The records of the completed turns. A session that has not reached an ending is `abandoned`.
 * The scorecard takes the session's id, so recording a result twice stores one.
 */
export function buildRolePlayResult({
  content,
  state,
  languageRules,
  now,
}: {
  content: RolePlayContent;
  state: RolePlayState;
  languageRules: readonly LanguageRule[];
  now: Timestamp;
}): { session: Session; scorecard: Scorecard } {
  const { scenario } = content;
  const summaries = state.completedTurns.map((turn) => summarizeTurn(content, turn, languageRules));
  const turns = summaries.map(({ record }) => record);
  const safetyErrors = summaries.flatMap(({ safetyError }) => safetyError ?? []);
  return {
    session: {
      id: state.sessionId,
      kind: 'roleplay',
      refId: scenario.id,
      state: getPhase(content, state) === 'finished' ? 'completed' : 'abandoned',
      startedAt: state.startedAt,
      endedAt: now,
      turns,
    },
    scorecard: {
      id: state.sessionId,
      sessionId: state.sessionId,
      kind: 'roleplay',
      refId: scenario.id,
      title: scenario.title,
      skill: 'speaking',
      ...calculateScoreTotals(turns, safetyErrors),
      passedTurnCount: turns.filter((turn) => turn.safetyViolations.length === 0).length,
      maintain: buildMaintainList(content, summaries, languageRules),
      correct: buildCorrectList(summaries),
      safetyErrors,
      missedTerms: listMissedTerms(summaries),
      report: (scenario.report?.fields ?? []).map(({ id, label, modelValue }) => ({
        fieldId: id,
        label,
        value: state.reportValues[id] ?? null,
        modelValue,
      })),
      createdAt: now,
      feedbackReceivedAt: null,
    },
  };
}
