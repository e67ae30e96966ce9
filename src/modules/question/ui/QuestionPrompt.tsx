import {
  hasSingleGap,
  hasTranslatedPrompt,
  isAnswerCorrect,
  type Question,
} from '@caplamp/domain/lesson';
import Headphones from 'lucide-react-native/icons/headphones';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconDisc, Row, Text } from '@/components';
import { useUiLanguage } from '@/lib/i18n';
import { SPACING } from '@/lib/theme';
import { ListeningPlayer } from '@/modules/voice';

import { GapSentence } from './GapSentence';
import { PromptTranslation } from './PromptTranslation';
import { TaskBrief } from './TaskBrief';
import { TranslatedTaskBrief } from './TranslatedTaskBrief';

const FORMAT_ICONS = {
  choice: ListChecks,
  gap: TextCursorInput,
  audio_choice: Headphones,
  audio_gap: Headphones,
  free_text: MessageSquareText,
};

/** A longer prompt in large type pushes the answer off a small screen. */
const MAX_LARGE_PROMPT_LENGTH = 130;

interface QuestionPromptProps {
  question: Question;
  /** Shown in the gap of the prompt. */
  answer: string;
  isGraded?: boolean;
  /** A control beside the instruction. */
  action?: ReactNode;
}

function EnglishPrompt({ question, answer, isGraded }: QuestionPromptProps) {
  const { type, prompt } = question;
  if (type === 'free_text') return <TaskBrief prompt={prompt} language="en" />;

  const variant = prompt.length > MAX_LARGE_PROMPT_LENGTH ? 'titleSmall' : 'titleLarge';
  if (!hasSingleGap(prompt)) {
    return (
      <Text role="heading" variant={variant} accessibilityLanguage="en">
        {prompt}
      </Text>
    );
  }

  function getGapTone() {
    if (!isGraded) return 'info';
    return isAnswerCorrect(question, answer) ? 'success' : 'danger';
  }

  return (
    <GapSentence prompt={prompt} answer={answer.trim()} tone={getGapTone()} variant={variant} />
  );
}

function PromptText(props: QuestionPromptProps) {
  const uiLanguage = useUiLanguage();
  const { question } = props;

  if (!hasTranslatedPrompt(question)) return <EnglishPrompt {...props} />;
  if (question.type === 'free_text' && uiLanguage !== 'en') {
    return <TranslatedTaskBrief question={question} />;
  }
  return (
    <>
      <EnglishPrompt {...props} />
      <PromptTranslation question={question} />
    </>
  );
}

export function QuestionPrompt({ question, answer, isGraded, action }: QuestionPromptProps) {
  const { t } = useTranslation('question');
  const { type, audioText, audioUrl } = question;
  const format = type === 'gap' && audioText ? 'audio_gap' : type;

  return (
    <Column gap="md" style={styles.prompt}>
      <Row gap="sm">
        <IconDisc square icon={FORMAT_ICONS[format]} size={32} />
        <Column flex={1}>
          <Text variant="labelMedium" color="muted">
            {t(`instructions.${format}`)}
          </Text>
        </Column>
        {action}
      </Row>
      {audioText ? (
        <ListeningPlayer text={audioText} audioUrl={audioUrl} autoPlay={!isGraded} />
      ) : null}
      <PromptText question={question} answer={answer} isGraded={isGraded} />
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: { marginBottom: SPACING.sm },
});
