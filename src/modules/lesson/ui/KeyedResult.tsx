import { isAnswerCorrect, listCorrectAnswers } from '@caplamp/domain/lesson';
import { areAnswersEquivalent } from '@caplamp/domain/text';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconDisc, Row, Text, useAnnouncement } from '@/components';
import type { Exercise } from '@/lib/api';
import { useTranslatedField } from '@/lib/i18n';

import { TranscriptCard } from './TranscriptCard';

export function KeyedResult({ exercise, answer }: { exercise: Exercise; answer: string }) {
  const { t } = useTranslation('lesson', { keyPrefix: 'result' });
  const translateField = useTranslatedField();
  const explanation = translateField(exercise, 'explanation');
  const isCorrect = isAnswerCorrect(exercise, answer);
  const tone = isCorrect ? 'success' : 'danger';
  const verdict = t(isCorrect ? 'correct' : 'wrong');
  const alternatives = isCorrect
    ? listCorrectAnswers(exercise).filter((key) => !areAnswersEquivalent(answer, key))
    : exercise.acceptedAnswers;
  useAnnouncement(`${verdict}. ${explanation}`);

  return (
    <>
      <Card tone={tone}>
        <Row gap="md">
          <IconDisc solid icon={isCorrect ? Check : X} tone={tone} size={36} />
          <Column flex={1}>
            <Text role="heading" variant="titleMedium" color={tone}>
              {verdict}
            </Text>
            {!isCorrect && exercise.type === 'gap' && exercise.answerKey !== null && (
              <Text variant="titleSmall">{t('answerKey', { answer: exercise.answerKey })}</Text>
            )}
          </Column>
        </Row>
        <Text>{explanation}</Text>
        {alternatives.length > 0 && (
          <Text variant="bodyMedium" color="muted">
            {t('alternatives', { answers: alternatives.map((text) => `“${text}”`).join(', ') })}
          </Text>
        )}
      </Card>
      {exercise.audioText ? (
        <TranscriptCard title={t('transcript')} text={exercise.audioText} />
      ) : null}
    </>
  );
}
