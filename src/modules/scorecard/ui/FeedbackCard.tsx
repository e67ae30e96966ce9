import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Card, CardTitle, Icon, Row, Text } from '@/components';
import type { Scorecard } from '@/lib/api';

import { useFeedbackLine } from '../data/use-feedback-line';
import { FeedbackText } from './FeedbackText';

const LIST_APPEARANCES = {
  maintain: { titleIcon: ThumbsUp, itemIcon: Check, tone: 'success' },
  correct: { titleIcon: Pencil, itemIcon: ArrowRight, tone: 'warning' },
} as const;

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
