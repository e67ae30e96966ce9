import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { Column, Row, Text } from '@/components';

import { AnswerBubble } from './AnswerBubble';

export function PendingAnswer({ transcript }: { transcript: string }) {
  const { t } = useTranslation('roleplay');
  return (
    <Column gap="sm">
      <AnswerBubble transcript={transcript} />
      <Row gap="sm" justify="flex-end">
        <ActivityIndicator aria-hidden size={14} />
        <Text variant="labelSmall" color="muted">
          {t('answer.checking')}
        </Text>
      </Row>
    </Column>
  );
}
