import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  DoubleTapGuard,
  ErrorNotice,
  IconButton,
  Row,
  Screen,
  Text,
} from '@/components';
import type { WorkplaceDocument } from '@/lib/api';

import type { LessonSession } from '../data/use-lesson-session';
import { DocumentView } from './documents/DocumentView';
import { LessonHeader } from './LessonHeader';
import { useUnreadContent } from './use-unread-content';

export function DocumentStep({
  session,
  document,
}: {
  session: LessonSession;
  document: WorkplaceDocument;
}) {
  const { t } = useTranslation('lesson');
  const { scrollViewProps, hasUnreadContent, scrollPageDown } = useUnreadContent();

  return (
    <Screen
      scrollViewProps={scrollViewProps}
      header={<LessonHeader session={session} />}
      footer={
        <>
          <ErrorNotice error={session.error} />
          <DoubleTapGuard>
            <Row gap="sm">
              {hasUnreadContent && (
                <IconButton
                  icon={ArrowDown}
                  label={t('document.readMore')}
                  variant="tinted"
                  tone="info"
                  onPress={scrollPageDown}
                />
              )}
              <Column flex={1}>
                <Button label={t('startExercises')} onPress={session.advanceStep} />
              </Column>
            </Row>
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
