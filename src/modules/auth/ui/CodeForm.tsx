import { SIGN_IN_CODE_LENGTH } from '@caplamp/domain/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ErrorNotice, InlineError, Notice, Text } from '@/components';
import { hasErrorCode } from '@/lib/api';
import { triggerHaptic } from '@/services';

import { useCodeSignIn, useSendSignInEmail, type SignInEmailRequest } from '../data/use-sign-in';
import { normalizeEmail } from '../logic/credentials';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

interface CodeFormProps {
  /** The request of the e-mail that has been sent. */
  request: SignInEmailRequest;
  submitLabel: string;
}

export function CodeForm({ request, submitLabel }: CodeFormProps) {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<'incomplete' | 'wrong' | null>(null);
  const [resendCount, setResendCount] = useState(0);
  const signIn = useCodeSignIn(request.email);
  const sendEmail = useSendSignInEmail();

  function handleSignInError(error: Error) {
    triggerHaptic('error');
    if (!hasErrorCode(error, 'invalid_code')) return;
    setCode('');
    setCodeError('wrong');
  }

  function submitCode(submittedCode: string) {
    if (submittedCode.length < SIGN_IN_CODE_LENGTH) return setCodeError('incomplete');
    sendEmail.reset();
    signIn.mutate(submittedCode, { onError: handleSignInError });
  }

  function changeCode(nextCode: string) {
    // A repeated submit would use up one of the code's five attempts.
    if (nextCode === code || signIn.isPending) return;
    setCode(nextCode);
    setCodeError(null);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
  }

  function resendEmail() {
    setCode('');
    setCodeError(null);
    signIn.reset();
    sendEmail.mutate(request, { onSuccess: () => setResendCount(resendCount + 1) });
  }

  return (
    <Column gap="md">
      <Column gap="xs">
        <Text role="heading" variant="titleMedium">
          {t('code.title')}
        </Text>
        <Text color="muted">{t('code.sentTo')}</Text>
        <Text variant="titleSmall">{normalizeEmail(request.email)}</Text>
      </Column>
      <CodeInput value={code} isInvalid={codeError !== null} onChange={changeCode} />
      {codeError ? (
        <InlineError message={t(`code.${codeError}`)} />
      ) : (
        <Text variant="bodyMedium" color="muted">
          {t('code.hint')}
        </Text>
      )}
      {!hasErrorCode(signIn.error, 'invalid_code') && (
        <ErrorNotice error={signIn.error} onRetry={() => submitCode(code)} />
      )}
      <ErrorNotice error={sendEmail.error} onRetry={resendEmail} />
      {sendEmail.isSuccess && <Notice tone="success" message={t('code.resent')} />}
      <Column gap="xs">
        <Button label={submitLabel} loading={signIn.isPending} onPress={() => submitCode(code)} />
        <ResendButton key={resendCount} loading={sendEmail.isPending} onPress={resendEmail} />
      </Column>
    </Column>
  );
}
