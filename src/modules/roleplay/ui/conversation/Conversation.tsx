import { findLastAnswer, findSuggestion, getPhase } from '@caplamp/domain/roleplay';
import { Fragment, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme';

import type { RolePlaySession } from '../../data/use-role-play-session';
import { getCurrentPrompt, listConversationItems } from '../../logic/conversation-items';
import { SafetyBanner } from '../safety/SafetyBanner';
import { useTranslatedField } from '../use-translated-field';
import { AnswerMessage } from './AnswerMessage';
import { EndingCard } from './EndingCard';
import { HintNotice } from './HintNotice';
import { PendingAnswer } from './PendingAnswer';
import { PromptBubble } from './PromptBubble';
import { SuggestionButton } from './SuggestionButton';
import { TaskCard } from './TaskCard';
import { useAnswerFeedback } from './use-answer-feedback';

interface ConversationProps {
  session: RolePlaySession;
  isHintRequested?: boolean;
  /** Replaces the current turn, for a conversation that stops after the completed turns. */
  conclusion?: ReactNode;
}

/**
 * Scrolls to a marker instead of to the end, so that the start of a banner or a prompt stays
 * visible when the new content is taller than the viewport.
 */
function useScrollAnchor() {
  const scrollViewRef = useRef<ScrollView>(null);
  const anchorOffset = useRef(0);

  async function scrollToAnchor() {
    const animated = !(await AccessibilityInfo.isReduceMotionEnabled());
    scrollViewRef.current?.scrollTo({ y: anchorOffset.current - SPACING.lg, animated });
  }

  function moveAnchor(offset: number) {
    anchorOffset.current = offset;
    void scrollToAnchor();
  }

  return { scrollViewRef, scrollToAnchor, moveAnchor };
}

export function Conversation({ session, isHintRequested = false, conclusion }: ConversationProps) {
  const translateField = useTranslatedField();
  const { scrollViewRef, scrollToAnchor, moveAnchor } = useScrollAnchor();
  const { draft, pendingTranscript, dispatch } = session;
  const { content, state } = draft;

  const items = listConversationItems(draft, !conclusion);
  const latestPrompt = items.filter((item) => item.kind === 'prompt').at(-1);
  useAnswerFeedback(items.filter((item) => item.kind === 'answer').at(-1));

  const { node, field } = getCurrentPrompt(draft);
  const phase = getPhase(content, state);
  const lastAnswer = findLastAnswer(state);
  const suggestion = findSuggestion(content, state);
  const isPending = pendingTranscript !== null;
  const isAnswerExpected = !conclusion && !isPending && phase !== 'error_recorded';
  const isAnchoredAtHint = isHintRequested && isAnswerExpected;
  const anchor = (
    <View onLayout={({ nativeEvent }) => moveAnchor(nativeEvent.layout.y)} style={styles.anchor} />
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToAnchor}
      contentContainerStyle={styles.content}
    >
      {items.map((item, index) => {
        const isLast = index === items.length - 1;
        const hasBanner =
          item.kind === 'answer' && item.attempt === lastAnswer && lastAnswer.outcome === 'blocked';
        return (
          <Fragment key={item.key}>
            {isLast && !isPending && !isAnchoredAtHint && anchor}
            {item.kind === 'prompt' ? (
              <PromptBubble prompt={item} isLatest={item === latestPrompt} autoPlay={isLast} />
            ) : (
              <AnswerMessage content={content} answer={item} hasBanner={hasBanner} />
            )}
            {hasBanner && <SafetyBanner content={content} answer={item} />}
          </Fragment>
        );
      })}
      {isPending && anchor}
      {isPending && <PendingAnswer transcript={pendingTranscript} />}
      {isAnswerExpected && !node.terminal && (
        <>
          {suggestion && (
            <SuggestionButton
              text={suggestion.text}
              onAccept={() => dispatch({ type: 'accept_suggestion' })}
            />
          )}
          <TaskCard node={node} field={field} />
          {isAnchoredAtHint && anchor}
          {(isHintRequested || phase === 'unmatched') && <HintNotice node={node} field={field} />}
        </>
      )}
      {conclusion ?? (node.terminal && <EndingCard outcome={translateField(node, 'outcome')} />)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  anchor: { marginBottom: -SPACING.md },
});
