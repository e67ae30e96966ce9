import { useState, type ReactNode } from 'react';

import { Screen } from '@/components';

import type { RolePlaySession } from '../data/use-role-play-session';
import { getCurrentPrompt } from '../logic/conversation-items';
import { Conversation } from './conversation/Conversation';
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
  const [hintedPromptKey, setHintedPromptKey] = useState<string | null>(null);
  const { radio } = session.draft.content.scenario;
  const promptKey = getCurrentPrompt(session.draft).key;
  const isHintRequested = hintedPromptKey === promptKey;

  return (
    <Screen
      scrollable={false}
      padded={false}
      header={header}
      footer={
        finishButton || (
          <TurnControls
            session={session}
            onHint={() => setHintedPromptKey(isHintRequested ? null : promptKey)}
          />
        )
      }
    >
      {radio && <RadioStrip {...radio} />}
      {panels}
      <Conversation session={session} isHintRequested={isHintRequested} conclusion={conclusion} />
    </Screen>
  );
}
