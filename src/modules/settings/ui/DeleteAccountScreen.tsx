import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  CardTitle,
  Column,
  ErrorNotice,
  navigateBack,
  Notice,
  Screen,
  ScreenHeader,
  Text,
  TextField,
} from '@/components';
import { useLearner } from '@/lib/learner';
import { useIsOnline } from '@/lib/query';
import { useDeleteAccount } from '@/modules/auth';

import { ProgressSummary } from './ProgressSummary';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const { account } = useLearner();
  const isOnline = useIsOnline();
  const { mutate: deleteAccount, isPending, error } = useDeleteAccount();
  const [confirmation, setConfirmation] = useState('');
  const isConfirmed = confirmation.trim().toUpperCase() === CONFIRMATION_WORD;

  return (
    <Screen
      header={<ScreenHeader title={t('deletion.title')} onBack={navigateBack} />}
      footer={
        <>
          {!isOnline && !error && (
            <Notice tone="warning" icon={CloudOff} message={t('deletion.offline')} />
          )}
          <ErrorNotice error={error} />
          <Button
            tone="danger"
            label={t('deletion.confirm')}
            disabled={!isConfirmed}
            loading={isPending}
            onPress={deleteAccount}
          />
        </>
      }
    >
      <Card tone="danger">
        <CardTitle icon={TriangleAlert} tone="danger" title={t('deletion.warning')} />
        <Column>
          <Text>{t('deletion.loss')}</Text>
          <Text variant="titleSmall">{account.email}</Text>
        </Column>
        <Text variant="bodyMedium" color="muted">
          {t('deletion.timing')}
        </Text>
      </Card>
      <ProgressSummary />
      <Card>
        <TextField
          label={t('deletion.prompt', { word: CONFIRMATION_WORD })}
          value={confirmation}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onChangeText={setConfirmation}
        />
      </Card>
    </Screen>
  );
}
