import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAndroidBack } from '@/components';

import type { SignInEmailRequest } from '../data/use-sign-in';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { LanguageButton } from './LanguageButton';
import { PasswordSignInForm } from './PasswordSignInForm';
import { SignInLayout } from './SignInLayout';

export function WelcomeScreen() {
  const { t } = useTranslation('auth');
  const [email, setEmail] = useState('');
  const [usesPassword, setUsesPassword] = useState(false);
  const [sentRequest, setSentRequest] = useState<SignInEmailRequest | null>(null);

  function showPreviousForm() {
    if (sentRequest) setSentRequest(null);
    else setUsesPassword(false);
  }

  const onBack = sentRequest || usesPassword ? showPreviousForm : undefined;
  useAndroidBack(onBack);

  function renderForm() {
    if (sentRequest) return <CodeForm request={sentRequest} submitLabel={t('signIn')} />;
    const formProps = { email, onChangeEmail: setEmail, onEmailSent: setSentRequest };
    if (usesPassword) return <PasswordSignInForm {...formProps} />;
    return <EmailForm {...formProps} onUsePassword={() => setUsesPassword(true)} />;
  }

  return (
    <SignInLayout action={<LanguageButton />} onBack={onBack}>
      {renderForm()}
    </SignInLayout>
  );
}
