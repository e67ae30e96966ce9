import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Screen, useIsKeyboardVisible } from '@/components';
import { useIsWindowShort } from '@/lib/theme';

import type { RolePlaySession } from '../data/use-role-play-session';
import { getCurrentPrompt } from '../logic/conversation-items';
import { Conversation, type Assistance } from './conversation/Conversation';
import { RadioStrip } from './panels/RadioStrip';
import { TurnControls } from './TurnControls';

interface ConversationScreenProps {
  session: RolePlaySession;
  header: ReactNode;
  panels?: ReactNode;
  /** Replaces the current turn. */
  conclusion?: ReactNode;
  /** Replaces the controls for answering. */
  finishButton: ReactNode;
}

/** The layout that a whole role-play and a single turn share. */
export function ConversationScreen({
  session,
  header,
  panels,
  conclusion,
  finishButton,
}: ConversationScreenProps) {
  const [assistanceByPrompt, setAssistanceByPrompt] = useState<Record<string, Assistance>>({});
  const [isComposing, setIsComposing] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isWindowShort = useIsWindowShort();
  const { radio } = session.draft.content.scenario;
  const promptKey = getCurrentPrompt(session.draft).key;
  const assistance = assistanceByPrompt[promptKey] ?? null;

  return (
    <Screen
      scrollable={false}
      padded={false}
      header={header}
      footer={
        finishButton || (
          <TurnControls
            session={session}
            assistance={assistance}
            onAssistanceChange={(value) => setAssistanceByPrompt({ [promptKey]: value })}
            onComposerActiveChange={setIsComposing}
          />
        )
      }
    >
      {/* Above the keyboard of a small phone, the task card needs the panels' room. */}
      <View style={{ display: isKeyboardVisible && isWindowShort ? 'none' : 'flex' }}>
        {radio && <RadioStrip {...radio} />}
        {panels}
      </View>
      <Conversation
        session={session}
        assistance={assistance}
        isComposing={isComposing}
        conclusion={conclusion}
      />
    </Screen>
  );
}
