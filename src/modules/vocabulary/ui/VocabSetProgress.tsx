import { useTranslation } from 'react-i18next';

import { Column, ProgressBar, Text } from '@/components';

interface VocabSetProgressProps {
  addedCount: number;
  totalCount: number;
}

export function VocabSetProgress({ addedCount, totalCount }: VocabSetProgressProps) {
  const { t } = useTranslation('vocabulary');
  const label =
    addedCount === 0
      ? t('termCount', { count: totalCount })
      : t('addedCount', { addedCount, totalCount });

  return (
    <Column gap="sm">
      <Text variant="bodyMedium" color="muted">
        {label}
      </Text>
      <Column aria-hidden>
        <ProgressBar progress={addedCount / totalCount} label={label} />
      </Column>
    </Column>
  );
}
