import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconDisc, Text } from '@/components';

export function EndingCard({ outcome }: { outcome: string }) {
  const { t } = useTranslation('roleplay');
  return (
    <Card tone="success">
      <Column gap="sm" align="center">
        <IconDisc solid icon={Flag} />
        <Text role="heading" variant="titleMedium" align="center">
          {t('ending.title')}
        </Text>
        <Text align="center">{outcome}</Text>
      </Column>
    </Card>
  );
}
