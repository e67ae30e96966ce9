import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ErrorNotice, Notice } from '@/components';
import { SpotIllustration } from '@/components/illustrations';
import { hasErrorCode } from '@/lib/api';
import { useLearner } from '@/lib/learner';
import { findNewPasswordError, NewPasswordField, useSetPassword } from '@/modules/auth';

import { StepLayout, type StepProps } from './StepLayout';

function KeyIllustration() {
  return (
    <Column flex={1} align="center" justify="center">
      <SpotIllustration name="key" size={128} />
    </Column>
  );
}

export function PasswordStep({ header, onNext }: StepProps) {
  const { t } = useTranslation(['onboarding', 'auth', 'common']);
  const { account } = useLearner();
  const [password, setPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { mutate: savePassword, isPending, error } = useSetPassword();
  const layoutProps = { header, title: t('password.title'), message: t('password.message') };

  function submitPassword() {
    setIsSubmitted(true);
    if (!findNewPasswordError(password) && !isPending)
      savePassword({ password }, { onSuccess: onNext });
  }

  if (account.hasPassword && !isSubmitted) {
    return (
      <StepLayout
        {...layoutProps}
        footer={<Button label={t('common:actions.continue')} onPress={onNext} />}
      >
        <Notice tone="success" message={t('password.alreadySet')} />
        <KeyIllustration />
      </StepLayout>
    );
  }

  return (
    <StepLayout
      {...layoutProps}
      footer={
        <>
          <Button label={t('auth:password.save')} loading={isPending} onPress={submitPassword} />
          <Button variant="text" label={t('password.skip')} onPress={onNext} />
        </>
      }
    >
      <NewPasswordField
        value={password}
        isSubmitted={isSubmitted}
        onChange={setPassword}
        onSubmit={submitPassword}
      />
      {hasErrorCode(error, 'reauthentication_required') ? (
        <Notice tone="danger" message={t('password.expired')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      {!error && <KeyIllustration />}
    </StepLayout>
  );
}
