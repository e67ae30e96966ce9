import type { WorkSetting } from '@caplamp/domain/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, InlineError, navigateBack, Screen, ScreenHeader, Text } from '@/components';
import { useProfile, WorkSettingPicker } from '@/modules/profile';

export function WorkSettingsScreen() {
  const { t } = useTranslation('profile');
  const { profile, profileUpdate } = useProfile();
  const [isSelectionEmpty, setIsSelectionEmpty] = useState(false);

  function changeSettings(settings: WorkSetting[]) {
    setIsSelectionEmpty(settings.length === 0);
    if (settings.length > 0) profileUpdate.mutate({ settings });
  }

  return (
    <Screen header={<ScreenHeader title={t('workSettings.title')} onBack={navigateBack} />}>
      <Text color="muted">{t('workSettings.description')}</Text>
      <WorkSettingPicker value={profile.settings} onChange={changeSettings} />
      {isSelectionEmpty && <InlineError message={t('workSettings.required')} />}
      <ErrorNotice error={profileUpdate.error} />
    </Screen>
  );
}
