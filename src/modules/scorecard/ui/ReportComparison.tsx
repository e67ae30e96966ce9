import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, CardTitle, Column, Row, Text } from '@/components';
import type { Scorecard } from '@/lib/api';
import { useCatalogue } from '@/lib/catalogue';
import { capitalizeText, useTranslatedField } from '@/lib/i18n';
import { RADII, SPACING, useAppTheme, type Tone } from '@/lib/theme';

function ReportCell({ heading, text, tone }: { heading: string; text: string; tone: Tone }) {
  const { tones } = useAppTheme();
  return (
    <Column flex={1} style={[styles.cell, { backgroundColor: tones[tone].surface }]}>
      <Text variant="bodyMedium" accessibilityHint={heading}>
        {text}
      </Text>
    </Column>
  );
}

export function ReportComparison({ scorecard }: { scorecard: Scorecard }) {
  const { t } = useTranslation('scorecard', { keyPrefix: 'report' });
  const translateField = useTranslatedField();
  const fields = useCatalogue().scenariosById.get(scorecard.refId)?.report?.fields;

  return (
    <Card>
      <CardTitle icon={ClipboardList} title={t('title')} />
      <Row aria-hidden gap="sm">
        <Text variant="labelMedium" color="info" style={styles.heading}>
          {t('learner')}
        </Text>
        <Text variant="labelMedium" color="success" style={styles.heading}>
          {t('model')}
        </Text>
      </Row>
      {scorecard.report.map(({ fieldId, label, value, modelValue }) => {
        const field = fields?.find(({ id }) => id === fieldId);
        return (
          <Column key={fieldId} gap="xs">
            <Text variant="labelSmall" color="muted">
              {field ? translateField(field, 'label') : label}
            </Text>
            <Row gap="sm" align="stretch">
              <ReportCell
                heading={t('learner')}
                text={value ? capitalizeText(value) : t('missing')}
                tone={value ? 'info' : 'warning'}
              />
              <ReportCell heading={t('model')} text={modelValue} tone="success" />
            </Row>
          </Column>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  cell: { padding: SPACING.sm, borderRadius: RADII.small },
});
