import {
  findLastAnswer,
  findSuggestion,
  getPhase,
  isComprehensionHelpDue,
} from '@caplamp/domain/roleplay';
import { Fragment, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTranslatedField } from '@/lib/i18n';
import { SPACING } from '@/lib/theme';

import type { RolePlaySession } from '../../data/use-role-play-session';
import {
  findLatestUndecidedAnswer,
  getCurrentPrompt,
  listConversationItems,
} from '../../logic/conversation-items';
import { BannerOverflowButton } from '../safety/BannerOverflowButton';
import { SafetyBanner } from '../safety/SafetyBanner';
import { WordingCaution } from '../safety/WordingCaution';
import { AnswerMessage } from './AnswerMessage';
import { EndingCard } from './EndingCard';
import { HintNotice } from './HintNotice';
import { PendingAnswer } from './PendingAnswer';
import { PromptBubble } from './PromptBubble';
import { ScrollAnchor } from './ScrollAnchor';
import { SuggestionButton } from './SuggestionButton';
import { TaskCard } from './TaskCard';
import { useAnswerFeedback } from './use-answer-feedback';
import { useConversationScroll } from './use-conversation-scroll';

/** The content's bottom padding, and a gap above the card. */
const TASK_CARD_MARGINS = SPACING.lg + SPACING.sm;

/** What the learner has asked for at the current prompt. */
export type Assistance = 'hint' | 'practice' | null;

interface ConversationProps {
  session: RolePlaySession;
  assistance: Assistance;
  /** The learner is recording, checking or typing an answer. */
  isComposing: boolean;
  /** Replaces the current turn, for a conversation that stops after the completed turns. */
  conclusion?: ReactNode;
}

export function Conversation({ session, assistance, isComposing, conclusion }: ConversationProps) {
  const translateField = useTranslatedField();
  const { draft, pendingTranscript, dispatch } = session;
  const { content, state } = draft;

  const items = listConversationItems(draft, !conclusion);
  const latestPrompt = items.filter((item) => item.kind === 'prompt').at(-1);
  useAnswerFeedback(items.filter((item) => item.kind === 'answer').at(-1));

  const undecidedAnswer = findLatestUndecidedAnswer(items);

  const currentPrompt = getCurrentPrompt(draft);
  const { node, field } = currentPrompt;
  const phase = getPhase(content, state);
  const lastAnswer = findLastAnswer(state);
  const suggestion = findSuggestion(content, state);
  const isBeginnerLevel = ['A1', 'A2'].includes(content.scenario.level);
  const isPending = pendingTranscript !== null;
  const isAnswerExpected = !conclusion && !isPending && phase !== 'error_recorded';
  const isAnchoredAtLastItem = !isPending && assistance === null && !suggestion;
  const hasComprehensionHelp = isComprehensionHelpDue(state);
  const showsHint = assistance === 'hint' || phase === 'unmatched' || hasComprehensionHelp;

  // A hint or a suggestion lies directly above the task card, and must not be scrolled past.
  const revealsTask = isComposing && isAnswerExpected && isAnchoredAtLastItem;
  const {
    scrollViewRef,
    scrollViewProps,
    isBannerCutOff,
    recordLayout,
    applyLayout,
    scrollToBannerEnd,
  } = useConversationScroll(revealsTask);
  const anchorProps = { onFirstLayout: applyLayout, onMove: recordLayout };

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        {...scrollViewProps}
        contentContainerStyle={styles.content}
      >
        {items.map((item, index) => {
          const isLast = index === items.length - 1;
          const hasBanner =
            item.kind === 'answer' &&
            item.attempt === lastAnswer &&
            lastAnswer.outcome === 'blocked';
          return (
            <Fragment key={item.key}>
              {isLast && isAnchoredAtLastItem && !undecidedAnswer && (
                <ScrollAnchor showsPreviousRow={item.kind === 'prompt'} {...anchorProps} />
              )}
              {item.kind === 'prompt' ? (
                <PromptBubble
                  node={item.node}
                  field={item.field}
                  isLatest={item === latestPrompt}
                  autoPlay={isLast}
                  hasComprehensionHelp={isLast && hasComprehensionHelp}
                />
              ) : (
                <AnswerMessage
                  content={content}
                  node={item.node}
                  turn={item.turn}
                  attempt={item.attempt}
                  undecidedSpan={item.undecidedSpan}
                  hasBanner={hasBanner}
                />
              )}
              {item === undecidedAnswer && isAnchoredAtLastItem && (
                <ScrollAnchor {...anchorProps} />
              )}
              {item.kind === 'answer' && item.undecidedSpan && (
                <WordingCaution
                  intent={item.turn.intent}
                  node={item.node}
                  transcript={item.attempt.transcript}
                  span={item.undecidedSpan}
                  isAnnounced={item === undecidedAnswer}
                />
              )}
              {hasBanner && (
                <SafetyBanner
                  content={content}
                  prompt={currentPrompt}
                  answer={item}
                  onLayout={({ nativeEvent }) => applyLayout({ banner: nativeEvent.layout })}
                />
              )}
            </Fragment>
          );
        })}
        {!isAnchoredAtLastItem && <ScrollAnchor key={items.length} {...anchorProps} />}
        {isPending && <PendingAnswer transcript={pendingTranscript} />}
        {isAnswerExpected && !node.terminal && (
          <>
            {showsHint && <HintNotice node={node} field={field} />}
            {suggestion && (
              <SuggestionButton
                text={suggestion.text}
                onAccept={() => dispatch({ type: 'accept_suggestion' })}
              />
            )}
            <TaskCard
              node={node}
              field={field}
              showsRadioReminder={isBeginnerLevel}
              showsRadioCall={phase === 'blocked'}
              onLayout={({ nativeEvent }) =>
                recordLayout({ taskHeight: nativeEvent.layout.height + TASK_CARD_MARGINS })
              }
            />
          </>
        )}
        {conclusion ?? (node.terminal && <EndingCard outcome={translateField(node, 'outcome')} />)}
      </ScrollView>
      {isBannerCutOff && phase === 'blocked' && lastAnswer && !isComposing && (
        <BannerOverflowButton violations={lastAnswer.violations} onPress={scrollToBannerEnd} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg },
});
