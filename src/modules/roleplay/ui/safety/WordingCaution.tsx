import type { TextSpan } from '@caplamp/domain/text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, CardTitle, Column, Text, useAnnouncement } from '@/components';
import type { AnswerNode } from '@/lib/api';
import { SPACING } from '@/lib/theme';

import { getPartialQuote } from '../../logic/violation-message';
import { ModelPhraseCard } from './ModelPhraseCard';

interface WordingCautionProps {
  node: AnswerNode;
  intent: string | null;
  transcript: string;
  span: TextSpan;
  isAnnounced: boolean;
}

/** Follows an accepted answer whose words in `span` could not be confirmed as safe. */
export function WordingCaution({
  node,
  intent,
  transcript,
  span,
  isAnnounced,
}: WordingCautionProps) {
  const { t } = useTranslation('roleplay', { keyPrefix: 'caution' });
  const quote = getPartialQuote(transcript, span);
  const message = quote ? t('quote', { quote }) : t('wholeAnswer');
  useAnnouncement(isAnnounced ? `${t('title')}. ${message}` : null);

  return (
    <Card tone="warning" padded={false}>
      <Column gap="sm" style={styles.body}>
        <CardTitle icon={TriangleAlert} tone="warning" title={t('title')} />
        <Text variant="bodyMedium">{message}</Text>
        <ModelPhraseCard node={node} intent={intent} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACING.md },
});
