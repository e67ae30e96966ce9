import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Card, CardTitle, Column, Text } from '@/components';
import type { Scorecard } from '@/lib/api';

/** Each free-text answer of a lesson's scorecard, with its model answer. */
export function WrittenAnswers({ scorecard }: { scorecard: Scorecard }) {
  const { t } = useTranslation(['lesson', 'question']);
  return scorecard.report.map(({ fieldId, value, modelValue }) => (
    <Card key={fieldId}>
      <CardTitle icon={PenLine} tone="info" title={t('question:answerLabel')} />
      <Text accessibilityLanguage="en">{value}</Text>
      <Divider />
      <Column gap="xs">
        <Text variant="labelMedium" color="success">
          {t('writing.modelAnswer')}
        </Text>
        <Text accessibilityLanguage="en">{modelValue}</Text>
      </Column>
    </Card>
  ));
}
