import { useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  EmptyState,
  ErrorNotice,
  navigateBack,
  Notice,
  PasswordField,
  Screen,
  ScreenHeader,
  Text,
  useAndroidBack,
} from '@/components';
import { SpotIllustration } from '@/components/illustrations';
import { hasErrorCode } from '@/lib/api';
import { useLearner } from '@/lib/learner';
import { useIsWindowShort } from '@/lib/theme';

import { usePasswordChange } from '../data/use-password-change';
import { findNewPasswordError } from '../logic/credentials';
import { CodeForm } from './CodeForm';
import { NewPasswordField } from './NewPasswordField';

export function PasswordScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const { account } = useLearner();
  const isWindowShort = useIsWindowShort();
  const { reset } = useLocalSearchParams<{ reset?: string }>();
  const { changePassword, sentRequest, cancelReauthentication, isPending, isSaved, error } =
    usePasswordChange();
  const [needsCurrentPassword, setNeedsCurrentPassword] = useState(account.hasPassword && !reset);
  const [currentPassword, setCurrentPassword] = useState('');
  const [password, setPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isCurrentPasswordMissing = needsCurrentPassword && currentPassword === '';
  const isCurrentPasswordWrong = hasErrorCode(error, 'invalid_credentials');

  useAndroidBack(sentRequest ? cancelReauthentication : undefined);

  function submitPassword() {
    setIsSubmitted(true);
    if (isCurrentPasswordMissing || findNewPasswordError(password) || isPending) return;
    changePassword(needsCurrentPassword ? { password, currentPassword } : { password });
  }

  function getCurrentPasswordError() {
    if (isSubmitted && isCurrentPasswordMissing) return t('password.required');
    return isCurrentPasswordWrong ? t('passwordChange.wrongCurrent') : null;
  }

  const header = (
    <ScreenHeader
      title={t('password.label')}
      onBack={sentRequest ? cancelReauthentication : navigateBack}
    />
  );

  if (isSaved) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common:actions.done')} onPress={navigateBack} />}
      >
        <EmptyState
          illustration="key"
          title={t('passwordChange.saved.title')}
          message={t('passwordChange.saved.message')}
        />
      </Screen>
    );
  }

  if (sentRequest) {
    return (
      <Screen header={header}>
        <Notice icon={ShieldCheck} message={t('passwordChange.confirmByEmail')} />
        <Card>
          <CodeForm request={sentRequest} submitLabel={t('password.save')} />
        </Card>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {!isCurrentPasswordWrong && <ErrorNotice error={error} />}
          <Button label={t('password.save')} loading={isPending} onPress={submitPassword} />
        </>
      }
    >
      <Column align="center" gap="sm">
        <SpotIllustration name="key" size={isWindowShort ? 64 : 112} />
        <Text color="muted" align="center">
          {t('passwordChange.introduction', { email: account.email })}
        </Text>
      </Column>
      <Card>
        {needsCurrentPassword && (
          <PasswordField
            label={t('password.current')}
            value={currentPassword}
            error={getCurrentPasswordError()}
            onChangeText={setCurrentPassword}
          />
        )}
        <NewPasswordField
          value={password}
          isSubmitted={isSubmitted}
          onChange={setPassword}
          onSubmit={submitPassword}
        />
      </Card>
      {needsCurrentPassword && (
        <Button
          variant="text"
          label={t('password.forgot')}
          onPress={() => setNeedsCurrentPassword(false)}
        />
      )}
    </Screen>
  );
}
