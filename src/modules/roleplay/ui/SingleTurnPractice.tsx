import { getLocalDate } from '@caplamp/domain/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen, Notice } from '@/components';
import type { Scenario } from '@/lib/api';
import { useCatalogue } from '@/lib/catalogue';
import { useCurrentTime } from '@/lib/time';

import { useRolePlaySession } from '../data/use-role-play-session';
import { getPracticeResult, type PracticeResult } from '../logic/practice-result';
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

function SingleTurn({
  scenario,
  nodeId,
  ruleIds,
  header,
  onComplete,
}: SingleTurnPracticeProps & { scenario: Scenario }) {
  const { t } = useTranslation(['roleplay', 'common']);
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
        result && (
          <Notice
            tone={result.outcome === 'passed' ? 'success' : 'warning'}
            message={t(`singleTurn.${result.outcome}`)}
          />
        )
      }
      finishButton={
        result && (
          <SaveButton
            label={t('common:actions.continue')}
            onPress={() => completePractice(result)}
          />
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
