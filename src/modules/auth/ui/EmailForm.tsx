import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ErrorNotice, Text } from '@/components';

import { useSendSignInEmail, type SignInEmailRequest } from '../data/use-sign-in';
import { isPlausibleEmail } from '../logic/credentials';
import { EmailField } from './EmailField';
import { PrivacyLink } from './PrivacyLink';
import { SignOutNotice } from './SignOutNotice';

export interface SignInFormProps {
  email: string;
  onChangeEmail: (email: string) => void;
  onEmailSent: (request: SignInEmailRequest) => void;
}

export function EmailForm({
  email,
  onChangeEmail,
  onEmailSent,
  onUsePassword,
}: SignInFormProps & { onUsePassword: () => void }) {
  const { t } = useTranslation('auth');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const sendEmail = useSendSignInEmail();

  function submitEmail() {
    setIsSubmitted(true);
    if (!isPlausibleEmail(email) || sendEmail.isPending) return;
    const request = { email, isPasswordReset: false };
    sendEmail.mutate(request, { onSuccess: () => onEmailSent(request) });
  }

  return (
    <Column gap="md">
      <SignOutNotice />
      <Text role="heading" variant="titleMedium">
        {t('welcome.title')}
      </Text>
      <EmailField
        value={email}
        isSubmitted={isSubmitted}
        enterKeyHint="send"
        onChangeText={onChangeEmail}
        onSubmitEditing={submitEmail}
      />
      <ErrorNotice error={sendEmail.error} onRetry={submitEmail} />
      <Button label={t('welcome.sendLink')} loading={sendEmail.isPending} onPress={submitEmail} />
      <Button variant="secondary" label={t('welcome.usePassword')} onPress={onUsePassword} />
      <PrivacyLink />
    </Column>
  );
}
