import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { navigateBack, Screen, ScreenHeader, Text } from '@/components';

import { AccountSection } from './AccountSection';
import { ProfileSection } from './ProfileSection';
import { SyncSection } from './SyncSection';
import { VoiceSection } from './VoiceSection';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={navigateBack} />}>
      <ProfileSection />
      <VoiceSection />
      <SyncSection />
      <AccountSection />
      <Text variant="bodyMedium" color="muted" align="center">
        {t('version')} {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
