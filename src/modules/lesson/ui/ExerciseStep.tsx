import { findAnswerLengthError, isAnswerCorrect, isPromptCopy } from '@caplamp/domain/lesson';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button, Column, DoubleTapGuard, ErrorNotice, Row, Screen } from '@/components';
import type { Exercise } from '@/lib/api';
import { SPACING } from '@/lib/theme';
import { AnswerInput, QuestionPrompt, useAnswerScrollProps } from '@/modules/question';
import { triggerHaptic } from '@/services';

import { useAnswerDraft } from '../data/use-answer-draft';
import type { LessonSession } from '../data/use-lesson-session';
import { useWritingCheck } from '../data/use-writing-check';
import { AudioTextFallback } from './AudioTextFallback';
import { KeyedResult } from './KeyedResult';
import { LessonHeader } from './LessonHeader';
import { DocumentButton, KeyLanguageButton } from './ReferenceButtons';
import { WritingResult } from './WritingResult';
import { WritingSafetyBanner } from './WritingSafetyBanner';

export function ExerciseStep({
  session,
  exercise,
}: {
  session: LessonSession;
  exercise: Exercise;
}) {
  const { t } = useTranslation(['lesson', 'common']);
  const { lesson, sessionId, answersByExerciseId } = session.state;
  const draft = useAnswerDraft(lesson.id, exercise);
  const { blockedAttempt, submitWriting } = useWritingCheck(session, exercise);
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const scrollViewProps = useAnswerScrollProps();
  const isMotionReduced = useReducedMotion();

  const answer = answersByExerciseId[exercise.id];
  const isGraded = answer !== undefined;
  const text = answer?.text ?? draft.text;
  const isFreeText = exercise.type === 'free_text';
  const canSubmit = findAnswerLengthError(exercise, text) === null;

  function submitAnswer() {
    if (!canSubmit) return;
    if (!isFreeText) {
      triggerHaptic(isAnswerCorrect(exercise, text) ? 'success' : 'error');
      session.submitAnswer(exercise, text.trim());
    } else if (isPromptCopy(exercise.prompt, text)) {
      setCopiedText(text);
    } else {
      submitWriting(text.trim());
    }
  }

  function scrollToResult({ nativeEvent }: LayoutChangeEvent) {
    scrollViewProps.ref.current?.scrollTo({
      y: nativeEvent.layout.y - SPACING.lg,
      animated: !isMotionReduced,
    });
  }

  const buttonProps = isGraded
    ? {
        label: t(session.isLastStep ? 'finish' : 'common:actions.continue'),
        loading: session.isEnding,
        onPress: session.advanceStep,
      }
    : { label: t(isFreeText ? 'send' : 'check'), disabled: !canSubmit, onPress: submitAnswer };

  return (
    <Screen
      header={<LessonHeader session={session} />}
      scrollViewProps={scrollViewProps}
      footer={
        <>
          <ErrorNotice error={session.error ?? draft.error} />
          <DoubleTapGuard key={`${isGraded}:${blockedAttempt?.attemptNumber}`}>
            <Row wrap gap="sm">
              {lesson.document && (
                <DocumentButton document={lesson.document} prompt={exercise.prompt} />
              )}
              <Button {...buttonProps} style={styles.mainButton} />
            </Row>
          </DoubleTapGuard>
        </>
      }
    >
      <QuestionPrompt
        question={exercise}
        answer={text}
        isGraded={isGraded}
        action={<KeyLanguageButton lesson={lesson} />}
      />
      {exercise.audioText && !isGraded ? (
        <AudioTextFallback audioText={exercise.audioText} />
      ) : null}
      {blockedAttempt && !isGraded && (
        // The key repeats the layout event, which scrolls to the banner after each attempt.
        <Column key={blockedAttempt.attemptNumber} onLayout={scrollToResult}>
          <WritingSafetyBanner {...blockedAttempt} />
        </Column>
      )}
      <AnswerInput
        question={exercise}
        seed={sessionId}
        value={text}
        error={text === copiedText ? t('writing.copiedPrompt') : null}
        isGraded={isGraded}
        onChange={draft.changeText}
        onSubmit={submitAnswer}
      />
      {answer && (
        <Column gap="md" onLayout={scrollToResult}>
          {isFreeText ? (
            <WritingResult
              exercise={exercise}
              answer={answer}
              isLoading={session.isFeedbackLoading}
              onRetry={() => session.requestFeedback(exercise.id, text)}
            />
          ) : (
            <KeyedResult exercise={exercise} answer={text} />
          )}
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mainButton: { flexGrow: 1, minWidth: 148 },
});
