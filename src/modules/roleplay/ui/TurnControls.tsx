import { getPhase } from '@caplamp/domain/roleplay';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '@/components';
import { AnswerComposer } from '@/modules/voice';

import type { RolePlaySession } from '../data/use-role-play-session';
import type { Assistance } from './conversation/Conversation';
import { SaveButton } from './SaveButton';

interface TurnControlsProps {
  session: RolePlaySession;
  assistance: Assistance;
  onAssistanceChange: (assistance: Assistance) => void;
  onComposerActiveChange: (isActive: boolean) => void;
}

export function TurnControls({
  session,
  assistance,
  onAssistanceChange,
  onComposerActiveChange,
}: TurnControlsProps) {
  const { t } = useTranslation(['roleplay', 'common']);
  const { content, state } = session.draft;
  const phase = getPhase(content, state);
  const isPracticing = assistance === 'practice';
  const offersPractice = phase === 'error_recorded' && !isPracticing;

  return (
    <>
      {offersPractice && (
        <Button
          icon={Mic}
          label={t('safety.sayCorrectly')}
          onPress={() => onAssistanceChange('practice')}
        />
      )}
      {isPracticing && (
        <Text variant="bodyMedium" color="muted" align="center">
          {t('safety.practiceInstruction')}
        </Text>
      )}
      {/* The composer stays mounted, because it holds the choice of voice or keyboard. */}
      <View style={{ display: offersPractice ? 'none' : 'flex' }}>
        <AnswerComposer
          initialText={session.unsentAnswer.text}
          onTextChange={session.unsentAnswer.saveText}
          onActiveChange={onComposerActiveChange}
          isRetry={phase === 'blocked'}
          onHint={isPracticing ? undefined : () => onAssistanceChange(assistance ? null : 'hint')}
          onSubmit={session.submitAnswer}
        />
      </View>
      {phase === 'error_recorded' && (
        <SaveButton
          variant={isPracticing ? 'text' : 'secondary'}
          label={t('common:actions.continue')}
          onPress={() => session.dispatch({ type: 'continue_after_error' })}
        />
      )}
    </>
  );
}
