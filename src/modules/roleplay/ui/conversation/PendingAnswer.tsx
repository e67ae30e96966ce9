import { useTranslation } from 'react-i18next';

import { Column, Row, Spinner, Text } from '@/components';

import { AnswerBubble } from './AnswerBubble';

export function PendingAnswer({ transcript }: { transcript: string }) {
  const { t } = useTranslation('roleplay');
  return (
    <Column gap="sm">
      <AnswerBubble transcript={transcript} />
      <Row gap="sm" justify="flex-end">
        <Spinner aria-hidden />
        <Text variant="labelSmall" color="muted">
          {t('answer.checking')}
        </Text>
      </Row>
    </Column>
  );
}
