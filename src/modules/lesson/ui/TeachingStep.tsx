import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorNotice,
  Hero,
  Icon,
  Row,
  Screen,
  SectionHeader,
  SKILL_ICONS,
  Text,
} from '@/components';
import { useTranslatedField } from '@/lib/i18n';

import type { LessonSession } from '../data/use-lesson-session';
import { LessonHeader } from './LessonHeader';
import { TeachingPoints } from './TeachingPoints';

export function TeachingStep({ session }: { session: LessonSession }) {
  const { t } = useTranslation(['lesson', 'common']);
  const translateField = useTranslatedField();
  const { lesson } = session.state;
  const details = [
    t(`common:skills.${lesson.skill}`),
    lesson.level,
    t('exerciseCount', { count: lesson.exercises.length }),
  ];

  return (
    <Screen
      header={<LessonHeader session={session} />}
      footer={
        <>
          <ErrorNotice error={session.error} />
          <Button
            label={t(lesson.document ? 'document.read' : 'startExercises')}
            onPress={session.advanceStep}
          />
        </>
      }
    >
      <Hero>
        <Row gap="sm">
          <Icon icon={SKILL_ICONS[lesson.skill]} color="highlight" />
          <Text variant="labelMedium" color="onSolid">
            {details.join(' · ')}
          </Text>
        </Row>
        <Text role="heading" variant="headlineSmall" color="onSolid">
          {translateField(lesson, 'title')}
        </Text>
        <Text color="onSolid">{translateField(lesson, 'introduction')}</Text>
      </Hero>
      <SectionHeader title={t('keyLanguage')} />
      <TeachingPoints lesson={lesson} />
    </Screen>
  );
}
