import { getLessonProgress } from '@caplamp/domain/lesson';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, navigateBack, ProgressHeader, Text } from '@/components';
import { useTranslatedField } from '@/lib/i18n';

import type { LessonSession } from '../data/use-lesson-session';

export function LessonHeader({ session }: { session: LessonSession }) {
  const { t } = useTranslation('lesson', { keyPrefix: 'leave' });
  const translateField = useTranslatedField();
  const [isLeaving, setIsLeaving] = useState(false);
  const { lesson, stepIndex, answersByExerciseId } = session.state;

  function requestClose() {
    if (stepIndex === 0) navigateBack();
    else if (lesson.exercises.every(({ id }) => id in answersByExerciseId)) session.advanceStep();
    else setIsLeaving(true);
  }

  function closeSheet(onClosed: () => void) {
    setIsLeaving(false);
    onClosed();
  }

  return (
    <>
      <ProgressHeader
        title={translateField(lesson, 'title')}
        {...getLessonProgress(session.state)}
        onClose={requestClose}
      />
      <BottomSheet
        visible={isLeaving}
        title={t('title')}
        onDismiss={() => setIsLeaving(false)}
        footer={
          <>
            <Button label={t('confirm')} onPress={() => closeSheet(navigateBack)} />
            <Button
              variant="text"
              tone="danger"
              label={t('discard')}
              onPress={() => closeSheet(session.discardSession)}
            />
          </>
        }
      >
        <Text color="muted">{t('message')}</Text>
      </BottomSheet>
    </>
  );
}
