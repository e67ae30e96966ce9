import { getPhase, getProgress } from '@caplamp/domain/roleplay';
import { Redirect, Stack } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmDialog,
  MissingItemScreen,
  navigateBack,
  ProgressHeader,
  SaveError,
  useAndroidBack,
} from '@/components';
import type { Scenario } from '@/lib/api';
import { useTranslatedField } from '@/lib/i18n';

import { useRolePlayCompletion } from '../data/use-role-play-completion';
import { useRolePlaySession } from '../data/use-role-play-session';
import { useRouteScenario } from '../data/use-route-scenario';
import { getDraftName } from '../data/use-stored-role-play';
import { ConversationScreen } from './ConversationScreen';
import { BoardPanel } from './panels/BoardPanel';
import { ReportPanel } from './panels/ReportPanel';

function RolePlay({ scenario }: { scenario: Scenario }) {
  const { t } = useTranslation('roleplay');
  const translateField = useTranslatedField();
  const session = useRolePlaySession(getDraftName(scenario.id), scenario);
  const completion = useRolePlayCompletion(session);
  const [isLeaving, setIsLeaving] = useState(false);

  const { draft } = session;
  const { report, board } = draft.content.scenario;
  const phase = getPhase(draft.content, draft.state);
  const { turnNumber, turnCount } = getProgress(draft.content, draft.state);
  const isCompact = phase !== 'answering' && phase !== 'finished';
  const hasAnswers = turnNumber > 1 || draft.state.currentTurn.attempts.length > 0;

  function requestClose() {
    if (phase === 'finished') completion.openScorecard();
    else setIsLeaving(true);
  }

  useAndroidBack(requestClose);

  return (
    <>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ConversationScreen
        session={session}
        header={
          <ProgressHeader
            title={translateField(scenario, 'title')}
            current={turnNumber}
            total={turnCount}
            onClose={requestClose}
          />
        }
        panels={
          <>
            {report && <ReportPanel draft={draft} fields={report.fields} isCompact={isCompact} />}
            {board && (
              <BoardPanel
                draft={draft}
                title={board.title}
                isCompact={isCompact || report !== null}
              />
            )}
          </>
        }
        finishButton={
          phase === 'finished' && (
            <>
              <SaveError error={completion.error} />
              <Button
                label={t('ending.openScorecard')}
                loading={completion.isOpening}
                onPress={completion.openScorecard}
              />
            </>
          )
        }
      />
      <ConfirmDialog
        visible={isLeaving}
        icon={DoorOpen}
        title={t('leave.title')}
        message={t(hasAnswers ? 'leave.saved' : 'leave.notStarted')}
        confirmLabel={t('leave.confirm')}
        cancelLabel={t('leave.cancel')}
        onConfirm={() => {
          setIsLeaving(false);
          navigateBack();
        }}
        onDismiss={() => setIsLeaving(false)}
      />
    </>
  );
}

export function RolePlayScreen() {
  const { scenario, isLocked } = useRouteScenario();
  if (!scenario) return <MissingItemScreen />;
  if (isLocked) return <Redirect href={`/scenario/${scenario.id}`} />;
  return <RolePlay key={scenario.id} scenario={scenario} />;
}
