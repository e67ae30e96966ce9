import { getTranslatedPrompt } from '@caplamp/domain/lesson';
import Info from 'lucide-react-native/icons/info';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, CardTitle, Column, Footnote, Text } from '@/components';
import type { Scorecard } from '@/lib/api';
import { useCatalogue } from '@/lib/catalogue';
import { useTranslatedField, useUiLanguage } from '@/lib/i18n';
import { RADII, SPACING, useAppTheme, type Tone } from '@/lib/theme';

function AnswerBox({ label, text, tone }: { label: string; text: string | null; tone: Tone }) {
  const { tones } = useAppTheme();
  return (
    <Column gap="xs" style={[styles.box, { backgroundColor: tones[tone].surface }]}>
      <Text variant="labelMedium" color={tone}>
        {label}
      </Text>
      <Text accessibilityLanguage="en">{text}</Text>
    </Column>
  );
}

/** Each free-text answer of a lesson's scorecard, with its task, model answer and explanation. */
export function WrittenAnswers({ scorecard }: { scorecard: Scorecard }) {
  const { t } = useTranslation(['lesson', 'question']);
  const translateField = useTranslatedField();
  const uiLanguage = useUiLanguage();
  const lesson = useCatalogue().lessonsById.get(scorecard.refId);

  return scorecard.report.map(({ fieldId, label, value, modelValue }) => {
    const exercise = lesson?.exercises.find(({ id }) => id === fieldId);
    const isUnsafe = scorecard.safetyErrors.some(({ nodeId }) => nodeId === fieldId);
    return (
      <Card key={fieldId}>
        <CardTitle icon={PenLine} tone="info" title={t('writing.title')} />
        <Text variant="bodyMedium" color="muted">
          {exercise ? getTranslatedPrompt(exercise, uiLanguage) : label}
        </Text>
        <AnswerBox
          label={t('question:answerLabel')}
          text={value}
          tone={isUnsafe ? 'danger' : 'info'}
        />
        {!isUnsafe && <Footnote icon={Info} text={t('writing.safetyLimit')} />}
        <AnswerBox label={t('writing.modelAnswer')} text={modelValue} tone="success" />
        {exercise && <Text variant="bodyMedium">{translateField(exercise, 'explanation')}</Text>}
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  box: { padding: SPACING.md, borderRadius: RADII.control },
});
