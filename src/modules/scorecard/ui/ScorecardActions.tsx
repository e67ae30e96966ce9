import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ErrorNotice, navigateBack, Notice, Row } from '@/components';
import type { Scorecard } from '@/lib/api';
import { useMissedTerms } from '@/modules/vocabulary';

export function ScorecardActions({ scorecard }: { scorecard: Scorecard }) {
  const { t } = useTranslation(['scorecard', 'common']);
  const missedTerms = useMissedTerms(scorecard.missedTerms);
  const needsRetry = scorecard.safetyErrors.length > 0;

  return (
    <>
      <ErrorNotice error={missedTerms.error} />
      {missedTerms.isSuccess && <Notice tone="success" message={t('termsAdded')} />}
      {missedTerms.vocabItems.length > 0 && (
        <Button
          compact
          variant="secondary"
          label={t('addMissedTerms', { count: missedTerms.vocabItems.length })}
          loading={missedTerms.isPending}
          onPress={missedTerms.addToReview}
        />
      )}
      <Row gap="sm" align="stretch">
        <Button
          variant={needsRetry ? 'primary' : 'secondary'}
          label={t('retry')}
          style={styles.button}
          onPress={() => router.replace(`/${scorecard.kind}/${scorecard.refId}`)}
        />
        <Button
          variant={needsRetry ? 'secondary' : 'primary'}
          label={t('common:actions.done')}
          style={styles.button}
          onPress={navigateBack}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
