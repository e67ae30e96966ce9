import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Card, SpotHeading } from '@/components';

export function PlacementInvitation() {
  const { t } = useTranslation('today');
  return (
    <Card>
      <SpotHeading
        illustration="placement"
        title={t('invitation.title')}
        message={t('invitation.message')}
      />
      <Button
        compact
        variant="secondary"
        label={t('placement.action')}
        onPress={() => router.navigate('/placement')}
      />
    </Card>
  );
}
