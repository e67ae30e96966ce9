import { Card, Column, Row, ScoreRing, Text } from '@/components';
import type { Scorecard } from '@/lib/api';
import { useScorecardTitle } from '@/lib/catalogue';

import { useScoreSummary } from '../data/use-score-summary';

export function SummaryCard({ scorecard }: { scorecard: Scorecard }) {
  const getScorecardTitle = useScorecardTitle();
  const { verdict, details } = useScoreSummary(scorecard);
  // A high score with an unsafe or unchecked answer must not look like a pass.
  const ringTone = verdict.tone === 'success' ? undefined : 'warning';

  return (
    <Card>
      <Text variant="titleSmall">{getScorecardTitle(scorecard)}</Text>
      <Row gap="lg">
        <ScoreRing score={scorecard.score} tone={ringTone} />
        <Column flex={1} gap="xs">
          <Text role="heading" variant="titleMedium" color={verdict.tone}>
            {verdict.label}
          </Text>
          {details.map((detail) => (
            <Text key={detail} variant="bodyMedium" color="muted">
              {detail}
            </Text>
          ))}
        </Column>
      </Row>
    </Card>
  );
}
