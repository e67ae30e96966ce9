import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Globe from 'lucide-react-native/icons/globe';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, ListGroup } from '@/components';
import { LANGUAGE_NAMES } from '@/lib/i18n';
import { useLearnerRecords } from '@/lib/learner';
import { LanguageSheet, useProfile } from '@/modules/profile';
import { useReminderSummary } from '@/modules/reminders';

import { NameRow } from './NameRow';
import { ProfileHero } from './ProfileHero';
import { SettingsRow } from './SettingsRow';

export function ProfileSection() {
  const { t } = useTranslation(['profile', 'reminders', 'common']);
  const { profile, profileUpdate } = useProfile();
  const reminderSummary = useReminderSummary(useLearnerRecords((records) => records.reminder));
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);

  return (
    <>
      <ProfileHero />
      <ErrorNotice error={profileUpdate.error} />
      <ListGroup>
        <NameRow />
        <SettingsRow
          icon={Bell}
          tone="warning"
          title={t('reminders:title')}
          subtitle={reminderSummary}
          onPress={() => router.navigate('/settings/reminders')}
        />
        <SettingsRow
          icon={Globe}
          tone="info"
          title={t('language')}
          subtitle={LANGUAGE_NAMES[profile.uiLanguage]}
          onPress={() => setIsLanguageSheetVisible(true)}
        />
        <SettingsRow
          icon={HardHat}
          tone="accent"
          title={t('workSettings.title')}
          subtitle={profile.settings
            .map((setting) => t(`common:workSettings.${setting}`))
            .join(', ')}
          onPress={() => router.navigate('/settings/work-settings')}
        />
      </ListGroup>
      <LanguageSheet
        visible={isLanguageSheetVisible}
        onChange={(uiLanguage) => profileUpdate.mutate({ uiLanguage })}
        onDismiss={() => setIsLanguageSheetVisible(false)}
      />
    </>
  );
}
