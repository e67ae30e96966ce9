import { listViolatedRuleIds } from '@caplamp/domain/roleplay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen, Notice } from '@/components';
import type { Scenario } from '@/lib/api';
import { useCatalogue } from '@/lib/catalogue';

import { useRolePlaySession } from '../data/use-role-play-session';
import { ConversationScreen } from './ConversationScreen';
import { SaveButton } from './SaveButton';

interface SingleTurnPracticeProps {
  nodeId: string;
  header: ReactNode;
  /** `violatedRuleIds` is empty when the first attempt was safe. */
  onComplete: (violatedRuleIds: string[]) => Promise<void>;
}

/** Starts `scenario` at one node, without the follow-up questions of its report. */
function startAtNode(scenario: Scenario, nodeId: string): Scenario {
  const nodes = scenario.nodes.map((node) =>
    node.terminal ? node : { ...node, reportFieldIds: [] },
  );
  return { ...scenario, nodes, startNodeId: nodeId, report: null };
}

function SingleTurn({
  scenario,
  nodeId,
  header,
  onComplete,
}: SingleTurnPracticeProps & { scenario: Scenario }) {
  const { t } = useTranslation(['roleplay', 'common']);
  const session = useRolePlaySession(`turn-draft:${nodeId}`, startAtNode(scenario, nodeId));
  const [turn] = session.draft.state.completedTurns;
  const violatedRuleIds = turn ? listViolatedRuleIds(turn) : [];
  const isPassed = violatedRuleIds.length === 0;

  async function completePractice() {
    await onComplete(violatedRuleIds);
    await session.deleteDraft();
  }

  return (
    <ConversationScreen
      session={session}
      header={header}
      conclusion={
        turn && (
          <Notice
            tone={isPassed ? 'success' : 'warning'}
            message={t(isPassed ? 'singleTurn.passed' : 'singleTurn.failed')}
          />
        )
      }
      finishButton={
        turn && <SaveButton label={t('common:actions.continue')} onPress={completePractice} />
      }
    />
  );
}

/** A screen that replays one turn of a scenario with the whole safety loop. */
export function SingleTurnPractice(props: SingleTurnPracticeProps) {
  const scenario = useCatalogue().answerNodesById.get(props.nodeId)?.scenario;
  return scenario ? <SingleTurn scenario={scenario} {...props} /> : <NotFoundScreen />;
}
