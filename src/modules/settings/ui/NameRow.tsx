import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ErrorNotice } from '@/components';
import { DisplayNameField, isValidDisplayName, useProfile } from '@/modules/profile';

import { SettingsRow } from './SettingsRow';

export function NameRow() {
  const { t } = useTranslation(['settings', 'common']);
  const { profile, profileUpdate } = useProfile();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Outlives the sheet, so that a stray tap outside it loses nothing.
  const [draftName, setDraftName] = useState<string | null>(null);
  const savedName = profile.displayName ?? '';
  const displayName = draftName ?? savedName;

  function saveName() {
    if (!isValidDisplayName(displayName)) return;
    profileUpdate.mutate(
      { displayName: displayName.trim() },
      {
        onSuccess: () => {
          setIsSheetVisible(false);
          setDraftName(null);
        },
      },
    );
  }

  return (
    <>
      <SettingsRow
        icon={User}
        tone="success"
        title={t('name')}
        subtitle={savedName}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title={t('name')}
        footer={
          <Button
            label={t('common:actions.save')}
            loading={profileUpdate.isPending}
            onPress={saveName}
          />
        }
        onDismiss={() => setIsSheetVisible(false)}
      >
        <DisplayNameField
          isSubmitted
          value={displayName}
          onChange={setDraftName}
          onSubmit={saveName}
        />
        <ErrorNotice error={profileUpdate.error} />
      </BottomSheet>
    </>
  );
}
