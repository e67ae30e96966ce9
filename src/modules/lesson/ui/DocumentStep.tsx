import { useTranslation } from 'react-i18next';

import { Button, Column, DoubleTapGuard, ErrorNotice, Screen, Text } from '@/components';
import type { WorkplaceDocument } from '@/lib/api';

import type { LessonSession } from '../data/use-lesson-session';
import { DocumentView } from './documents/DocumentView';
import { LessonHeader } from './LessonHeader';

export function DocumentStep({
  session,
  document,
}: {
  session: LessonSession;
  document: WorkplaceDocument;
}) {
  const { t } = useTranslation('lesson');

  return (
    <Screen
      header={<LessonHeader session={session} />}
      footer={
        <>
          <ErrorNotice error={session.error} />
          <DoubleTapGuard>
            <Button label={t('startExercises')} onPress={session.advanceStep} />
          </DoubleTapGuard>
        </>
      }
    >
      <Column>
        <Text role="heading" variant="titleLarge">
          {t(`document.kinds.${document.kind}`)}
        </Text>
        <Text variant="bodyMedium" color="muted">
          {t('document.instruction')}
        </Text>
      </Column>
      <DocumentView document={document} />
    </Screen>
  );
}
