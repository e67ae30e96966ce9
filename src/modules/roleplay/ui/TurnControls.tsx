import { getPhase } from '@caplamp/domain/roleplay';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components';
import { AnswerComposer } from '@/modules/voice';

import type { RolePlaySession } from '../data/use-role-play-session';
import { SaveButton } from './SaveButton';

interface TurnControlsProps {
  session: RolePlaySession;
  onHint: () => void;
}

export function TurnControls({ session, onHint }: TurnControlsProps) {
  const { t } = useTranslation(['roleplay', 'common']);
  const [practiceNodeId, setPracticeNodeId] = useState<string | null>(null);
  const { content, state } = session.draft;
  const { nodeId } = state.currentTurn;
  const phase = getPhase(content, state);

  if (phase !== 'error_recorded') {
    return (
      <AnswerComposer
        isRetry={phase === 'blocked'}
        onHint={onHint}
        onSubmit={session.submitAnswer}
      />
    );
  }

  const isPracticing = practiceNodeId === nodeId;
  return (
    <>
      {isPracticing ? (
        <>
          <Text variant="bodyMedium" color="muted" align="center">
            {t('safety.practiceInstruction')}
          </Text>
          <AnswerComposer onSubmit={session.submitAnswer} />
        </>
      ) : (
        <Button
          icon={Mic}
          label={t('safety.sayCorrectly')}
          onPress={() => setPracticeNodeId(nodeId)}
        />
      )}
      <SaveButton
        variant={isPracticing ? 'text' : 'secondary'}
        label={t('common:actions.continue')}
        onPress={() => session.dispatch({ type: 'continue_after_error' })}
      />
    </>
  );
}
