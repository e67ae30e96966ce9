import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Pencil from 'lucide-react-native/icons/pencil';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card, CardTitle, Column, Icon, Row, Text } from '@/components';
import type { Scorecard } from '@/lib/api';
import { RADII, SPACING, useAppTheme } from '@/lib/theme';

import { useFeedbackLine, type FeedbackLine } from '../data/use-feedback-line';

const LIST_APPEARANCES = {
  maintain: { titleIcon: ThumbsUp, itemIcon: Check, tone: 'success' },
  correct: { titleIcon: Pencil, itemIcon: ArrowRight, tone: 'warning' },
} as const;

function FeedbackText({ comment, quote, correction }: FeedbackLine) {
  const { tones } = useAppTheme();
  return (
    <Column flex={1} gap="sm">
      {comment ? <Text>{comment}</Text> : null}
      {quote ? (
        <Column style={[styles.quote, { backgroundColor: tones.info.surface }]}>
          <Text variant="bodyMedium" color="info">
            “{quote}”
          </Text>
        </Column>
      ) : null}
      {correction ? (
        <Row gap="sm" align="flex-start">
          <Icon icon={CornerDownRight} color="success" />
          <Text variant="titleSmall">{correction}</Text>
        </Row>
      ) : null}
    </Column>
  );
}

interface FeedbackCardProps {
  scorecard: Scorecard;
  listName: keyof typeof LIST_APPEARANCES;
}

export function FeedbackCard({ scorecard, listName }: FeedbackCardProps) {
  const { t } = useTranslation('scorecard');
  const { titleIcon, itemIcon, tone } = LIST_APPEARANCES[listName];
  const lines = scorecard[listName].map(useFeedbackLine(scorecard.refId));
  if (lines.length === 0 && scorecard.pendingFeedbackCount > 0) return null;

  return (
    <Card>
      <CardTitle
        title={t(`${listName}.title`)}
        detail={lines.length > 0 ? t(`${listName}.detail`) : undefined}
        icon={titleIcon}
        tone={tone}
      />
      {lines.length === 0 && <Text color="muted">{t(`${listName}.empty`)}</Text>}
      {lines.map((line, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Row accessible gap="sm" align="flex-start">
            <Icon icon={itemIcon} color={tone} size={22} />
            <FeedbackText {...line} />
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  quote: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
});
