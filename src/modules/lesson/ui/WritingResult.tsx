import { MAX_WRITING_ATTEMPT_COUNT, type LessonAnswer } from '@caplamp/domain/lesson';
import type { ModelFeedback } from '@caplamp/domain/scoring';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import {
  Card,
  CardTitle,
  Column,
  Footnote,
  Notice,
  ScoreBar,
  Skeleton,
  Text,
  useAnnouncement,
} from '@/components';
import type { Exercise } from '@/lib/api';
import { useTranslatedField } from '@/lib/i18n';
import { useIsOnline } from '@/lib/query';

import { WritingSafetyBanner } from './WritingSafetyBanner';

const COMMENT_LISTS = [
  { listName: 'maintain', icon: ThumbsUp, tone: 'success' },
  { listName: 'correct', icon: Pencil, tone: 'warning' },
] as const;

interface WritingResultProps {
  exercise: Exercise;
  answer: LessonAnswer;
  isLoading: boolean;
  onRetry: () => void;
}

function FeedbackCard({ feedback }: { feedback: ModelFeedback }) {
  const { t } = useTranslation(['lesson', 'scorecard', 'common']);
  const commentLists = COMMENT_LISTS.filter(({ listName }) => feedback[listName].length > 0);
  useAnnouncement(t('common:score', { score: feedback.score }));

  return (
    <Card>
      <CardTitle title={t('writing.feedback')} />
      <ScoreBar label={t('writing.score')} score={feedback.score} />
      {commentLists.map(({ listName, ...titleProps }) => (
        <Column key={listName} gap="xs">
          <CardTitle title={t(`scorecard:${listName}.title`)} {...titleProps} />
          {feedback[listName].map((comment, index) => (
            <Text key={index}>{comment}</Text>
          ))}
        </Column>
      ))}
    </Card>
  );
}

function FeedbackStatus({ answer, isLoading, onRetry }: Omit<WritingResultProps, 'exercise'>) {
  const { t } = useTranslation(['lesson', 'scorecard', 'common']);
  const isOnline = useIsOnline();

  if (answer.feedback) return <FeedbackCard feedback={answer.feedback} />;
  if (isLoading) {
    return (
      <Card>
        <CardTitle title={t('writing.checking')} />
        <Skeleton height={14} />
        <Skeleton height={14} width="70%" />
      </Card>
    );
  }
  return (
    <Notice
      tone="warning"
      icon={Clock}
      title={t('scorecard:verdict.pending')}
      message={t('writing.pending')}
      action={isOnline ? { label: t('common:actions.retry'), onPress: onRetry } : undefined}
    />
  );
}

export function WritingResult({ exercise, ...statusProps }: WritingResultProps) {
  const { t } = useTranslation(['lesson', 'question']);
  const translateField = useTranslatedField();
  const { text, violation } = statusProps.answer;
  const answerTone = violation ? 'danger' : 'info';
  return (
    <>
      {violation && (
        <WritingSafetyBanner
          text={text}
          violation={violation}
          attemptNumber={MAX_WRITING_ATTEMPT_COUNT}
        />
      )}
      <Card tone={answerTone}>
        <Column gap="xs">
          <Text variant="labelMedium" color={answerTone}>
            {t('question:answerLabel')}
          </Text>
          <Text>{text}</Text>
        </Column>
      </Card>
      {!violation && (
        <>
          <FeedbackStatus {...statusProps} />
          <Footnote icon={Info} text={t('writing.safetyLimit')} />
        </>
      )}
      <Card tone="success">
        <CardTitle icon={BadgeCheck} tone="success" title={t('writing.modelAnswer')} />
        <Text>{exercise.modelAnswer}</Text>
        <Divider />
        <Text variant="bodyMedium" color="muted">
          {translateField(exercise, 'explanation')}
        </Text>
      </Card>
    </>
  );
}
