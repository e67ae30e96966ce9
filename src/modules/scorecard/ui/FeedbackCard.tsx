import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Pencil from 'lucide-react-native/icons/pencil';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Card, CardTitle, Column, Icon, Row, Text } from '@/components';
import type { Scorecard } from '@/lib/api';

import { useFeedbackLine } from '../data/use-feedback-line';

const HEADINGS = {
  maintain: { icon: ThumbsUp, tone: 'success' },
  correct: { icon: Pencil, tone: 'warning' },
} as const;

interface FeedbackCardProps {
  scorecard: Scorecard;
  listName: keyof typeof HEADINGS;
}

export function FeedbackCard({ scorecard, listName }: FeedbackCardProps) {
  const { t } = useTranslation('scorecard');
  const lines = scorecard[listName].map(useFeedbackLine(scorecard.refId));
  if (lines.length === 0 && scorecard.pendingFeedbackCount > 0) return null;

  return (
    <Card>
      <CardTitle
        title={t(`${listName}.title`)}
        detail={lines.length > 0 ? t(`${listName}.detail`) : undefined}
        {...HEADINGS[listName]}
      />
      {lines.length === 0 && <Text color="muted">{t(`${listName}.empty`)}</Text>}
      {lines.map(({ comment, quote, correction }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Column accessible gap="xs">
            {comment ? <Text>{comment}</Text> : null}
            {quote ? (
              <Text variant="bodyMedium" color="muted">
                “{quote}”
              </Text>
            ) : null}
            {correction ? (
              <Row gap="sm" align="flex-start">
                <Icon icon={CornerDownRight} color="success" />
                <Text variant="titleSmall">{correction}</Text>
              </Row>
            ) : null}
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}
