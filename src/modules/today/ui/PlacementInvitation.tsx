import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Row, Text } from '@/components';
import { SpotIllustration } from '@/components/illustrations';

export function PlacementInvitation() {
  const { t } = useTranslation('today');
  return (
    <Card>
      <Row gap="md">
        <SpotIllustration name="placement" size={84} />
        <Column flex={1} gap="xs">
          <Text role="heading" variant="titleSmall">
            {t('invitation.title')}
          </Text>
          <Text variant="bodyMedium" color="muted">
            {t('invitation.message')}
          </Text>
        </Column>
      </Row>
      <Button
        compact
        variant="secondary"
        label={t('placement.action')}
        onPress={() => router.navigate('/placement')}
      />
    </Card>
  );
}
