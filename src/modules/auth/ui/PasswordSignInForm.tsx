import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button, Column, ErrorNotice, PasswordField, Text } from '@/components';

import { usePasswordSignIn, useSendSignInEmail } from '../data/use-sign-in';
import { isPlausibleEmail } from '../logic/credentials';
import { EmailField } from './EmailField';
import type { SignInFormProps } from './EmailForm';

export function PasswordSignInForm({ email, onChangeEmail, onEmailSent }: SignInFormProps) {
  const { t } = useTranslation('auth');
  const [password, setPassword] = useState('');
  const [submittedAction, setSubmittedAction] = useState<'signIn' | 'reset' | null>(null);
  const passwordInputRef = useRef<TextInput>(null);
  const signIn = usePasswordSignIn(email);
  const sendEmail = useSendSignInEmail();

  function submitPassword() {
    setSubmittedAction('signIn');
    if (isPlausibleEmail(email) && password !== '' && !signIn.isPending) signIn.mutate(password);
  }

  function requestPasswordReset() {
    setSubmittedAction('reset');
    if (!isPlausibleEmail(email)) return;
    const request = { email, isPasswordReset: true };
    sendEmail.mutate(request, { onSuccess: () => onEmailSent(request) });
  }

  return (
    <Column gap="md">
      <Text role="heading" variant="titleMedium">
        {t('passwordSignIn.title')}
      </Text>
      <EmailField
        value={email}
        isSubmitted={submittedAction !== null}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={onChangeEmail}
        onSubmitEditing={() => passwordInputRef.current?.focus()}
      />
      <PasswordField
        labelHidden
        ref={passwordInputRef}
        label={t('password.label')}
        value={password}
        error={submittedAction === 'signIn' && password === '' ? t('password.required') : null}
        enterKeyHint="go"
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      {submittedAction === 'signIn' && (
        <ErrorNotice error={signIn.error} onRetry={submitPassword} />
      )}
      {submittedAction === 'reset' && (
        <ErrorNotice error={sendEmail.error} onRetry={requestPasswordReset} />
      )}
      <Column gap="xs">
        <Button label={t('signIn')} loading={signIn.isPending} onPress={submitPassword} />
        <Button
          variant="text"
          label={t('password.forgot')}
          loading={sendEmail.isPending}
          onPress={requestPasswordReset}
        />
      </Column>
    </Column>
  );
}
