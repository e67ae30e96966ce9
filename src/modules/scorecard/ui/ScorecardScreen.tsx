import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import {
  ErrorNotice,
  ErrorState,
  IconButton,
  navigateBack,
  NotFoundScreen,
  Notice,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonList,
} from '@/components';
import { hasErrorCode, type Scorecard } from '@/lib/api';
import { useErrorMessage } from '@/lib/i18n';
import { WrittenAnswers } from '@/modules/lesson';

import { useScorecard } from '../data/use-scorecard';
import { useShareText } from '../data/use-share-text';
import { FeedbackCard } from './FeedbackCard';
import { PendingFeedbackCard } from './PendingFeedbackCard';
import { ReportComparison } from './ReportComparison';
import { SafetyErrorCard } from './SafetyErrorCard';
import { ScorecardActions } from './ScorecardActions';
import { SummaryCard } from './SummaryCard';

function ScorecardDetails({ scorecard }: { scorecard: Scorecard }) {
  const { t } = useTranslation('scorecard');
  const message = useShareText(scorecard);
  const sharing = useMutation({ mutationFn: () => Share.share({ message }) });
  const shareButton = <IconButton icon={Share2} label={t('share')} onPress={sharing.mutate} />;
  const isFeedbackPending = scorecard.pendingFeedbackCount > 0;
  const writtenAnswers = scorecard.kind === 'lesson' && <WrittenAnswers scorecard={scorecard} />;

  return (
    <Screen
      header={<ScreenHeader title={t('title')} onClose={navigateBack} action={shareButton} />}
      scrollViewProps={{ tabIndex: 0 }}
      footer={<ScorecardActions scorecard={scorecard} />}
    >
      <ErrorNotice error={sharing.error} />
      <SummaryCard scorecard={scorecard} />
      {scorecard.safetyErrors.map((safetyError, index) => (
        <SafetyErrorCard key={index} safetyError={safetyError} sessionKind={scorecard.kind} />
      ))}
      {scorecard.uncheckedTurnCount > 0 && (
        <Notice
          tone="warning"
          icon={Clock}
          message={t('uncheckedNotice', { count: scorecard.uncheckedTurnCount })}
        />
      )}
      {isFeedbackPending && <PendingFeedbackCard />}
      {isFeedbackPending && writtenAnswers}
      {scorecard.kind === 'roleplay' && scorecard.report.length > 0 && (
        <ReportComparison scorecard={scorecard} />
      )}
      <FeedbackCard scorecard={scorecard} listName="maintain" />
      <FeedbackCard scorecard={scorecard} listName="correct" />
      {!isFeedbackPending && writtenAnswers}
    </Screen>
  );
}

export function ScorecardScreen() {
  const { t } = useTranslation('scorecard');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { scorecard, error, retry } = useScorecard(id);
  const errorMessage = useErrorMessage(error);

  if (scorecard) return <ScorecardDetails scorecard={scorecard} />;
  if (hasErrorCode(error, 'not_found', 'validation_failed')) return <NotFoundScreen />;

  return (
    <Screen header={<ScreenHeader title={t('title')} onClose={navigateBack} />}>
      {error ? (
        <ErrorState
          illustration={hasErrorCode(error, 'network_unreachable') ? 'offline' : 'error'}
          message={errorMessage}
          onRetry={retry}
        />
      ) : (
        <>
          <Skeleton height={160} />
          <SkeletonList rowCount={3} />
        </>
      )}
    </Screen>
  );
}
