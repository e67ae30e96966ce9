import { getLocalDate } from '@caplamp/domain/common';
import {
  findUndecidedWording,
  getAnswerNode,
  listUncheckedRuleIds,
  type RolePlayTurn,
} from '@caplamp/domain/roleplay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen, Notice } from '@/components';
import type { Scenario } from '@/lib/api';
import { useCatalogue } from '@/lib/catalogue';
import { useCurrentTime } from '@/lib/time';

import { useRolePlaySession } from '../data/use-role-play-session';
import { getPracticeResult, type PracticeResult } from '../logic/practice-result';
import type { RolePlayContent } from '../logic/role-play-content';
import { ConversationScreen } from './ConversationScreen';
import { SaveButton } from './SaveButton';

interface SingleTurnPracticeProps {
  nodeId: string;
  /** The rules that the learner is practising. */
  ruleIds: string[];
  header: ReactNode;
  onComplete: (result: PracticeResult) => Promise<void>;
}

/** Starts `scenario` at one node, without the follow-up questions of its report. */
function startAtNode(scenario: Scenario, nodeId: string): Scenario {
  const nodes = scenario.nodes.map((node) =>
    node.terminal ? node : { ...node, reportFieldIds: [] },
  );
  return { ...scenario, nodes, startNodeId: nodeId, report: null };
}

function PracticeOutcome({
  content,
  turn,
  outcome,
}: {
  content: RolePlayContent;
  turn: RolePlayTurn;
  outcome: PracticeResult['outcome'];
}) {
  const { t } = useTranslation('roleplay', { keyPrefix: 'singleTurn' });
  if (outcome !== 'passed') return <Notice tone="warning" message={t(outcome)} />;
  const node = getAnswerNode(content.scenario, turn.nodeId);
  // The conversation shows a caution for these words.
  if (turn.attempts.some((attempt) => findUndecidedWording(content, node, attempt))) return null;
  if (listUncheckedRuleIds(turn).length > 0) return <Notice message={t('partlyChecked')} />;
  return <Notice tone="success" message={t('passed')} />;
}

function SingleTurn({
  scenario,
  nodeId,
  ruleIds,
  header,
  onComplete,
}: SingleTurnPracticeProps & { scenario: Scenario }) {
  const { t } = useTranslation('common');
  const { localDate, timeZone } = useCurrentTime();
  const session = useRolePlaySession(`turn-draft:${nodeId}`, startAtNode(scenario, nodeId), {
    // An answer from an earlier date must not count as today's.
    isResumable: ({ state }) => getLocalDate(new Date(state.startedAt), timeZone) === localDate,
    isScored: false,
  });
  const [turn] = session.draft.state.completedTurns;
  const result = turn && getPracticeResult(turn, ruleIds);

  async function completePractice(finalResult: PracticeResult) {
    await onComplete(finalResult);
    await session.deleteDraft();
  }

  return (
    <ConversationScreen
      session={session}
      header={header}
      conclusion={
        turn &&
        result && (
          <PracticeOutcome content={session.draft.content} turn={turn} outcome={result.outcome} />
        )
      }
      finishButton={
        result && (
          <SaveButton label={t('actions.continue')} onPress={() => completePractice(result)} />
        )
      }
    />
  );
}

/** A screen that replays one turn of a scenario with the whole safety loop. */
export function SingleTurnPractice(props: SingleTurnPracticeProps) {
  const scenario = useCatalogue().answerNodesById.get(props.nodeId)?.scenario;
  return scenario ? <SingleTurn scenario={scenario} {...props} /> : <NotFoundScreen />;
}
