import {
  getTranslatedPrompt,
  hasSingleGap,
  hasTranslatedPrompt,
  isAnswerCorrect,
  type Question,
} from '@caplamp/domain/lesson';
import Headphones from 'lucide-react-native/icons/headphones';
import Languages from 'lucide-react-native/icons/languages';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconDisc, Row, Text, Translations } from '@/components';
import { useUiLanguage } from '@/lib/i18n';
import { SPACING } from '@/lib/theme';
import { ListeningPlayer, PlaybackAction } from '@/modules/voice';

import { GapSentence } from './GapSentence';
import { TaskBrief } from './TaskBrief';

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

export function QuestionPrompt({ question, answer, isGraded, action }: QuestionPromptProps) {
  const { t } = useTranslation('question');
  const uiLanguage = useUiLanguage();
  const { type, audioText, audioUrl } = question;
  const format = type === 'gap' && audioText ? 'audio_gap' : type;
  const hasTranslation = hasTranslatedPrompt(question);
  // A task is an instruction, so its translation replaces the English and is shown first.
  const isLocalizedTask = hasTranslation && type === 'free_text' && uiLanguage !== 'en';
  const [isTranslated, setIsTranslated] = useState(isLocalizedTask);
  const isEnglishHidden = isTranslated && isLocalizedTask;
  const isTranslationAppended = isTranslated && !isLocalizedTask;

  return (
    <Column gap="md" style={styles.prompt}>
      <Row wrap gap="sm">
        <IconDisc square icon={FORMAT_ICONS[format]} size={32} />
        <Text variant="labelMedium" color="muted" style={styles.instruction}>
          {t(`instructions.${format}`)}
        </Text>
        <Row gap="xs">
          {hasTranslation && (
            <PlaybackAction
              icon={Languages}
              label={t(isEnglishHidden ? 'showEnglish' : 'translate')}
              isActive={isTranslationAppended}
              onPress={() => setIsTranslated(!isTranslated)}
            />
          )}
          {action}
        </Row>
      </Row>
      {audioText ? (
        <ListeningPlayer text={audioText} audioUrl={audioUrl} autoPlay={!isGraded} />
      ) : null}
      {isEnglishHidden ? (
        <TaskBrief prompt={getTranslatedPrompt(question, uiLanguage)} language={uiLanguage} />
      ) : (
        <EnglishPrompt question={question} answer={answer} isGraded={isGraded} />
      )}
      {isTranslationAppended && (
        <Translations getText={(language) => getTranslatedPrompt(question, language)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: { marginBottom: SPACING.sm },
  // With large text, the actions wrap before the instruction becomes narrower than its basis.
  instruction: { flexGrow: 1, flexBasis: 96 },
});
