import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@caplamp/domain/common';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components';

import { findNewPasswordError } from '../logic/credentials';

const LENGTH_LIMITS = { minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH };

interface NewPasswordFieldProps {
  value: string;
  /** A password of the wrong length is an error only after a submit. */
  isSubmitted: boolean;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

export function NewPasswordField({
  value,
  isSubmitted,
  onChange,
  onSubmit,
}: NewPasswordFieldProps) {
  const { t } = useTranslation('auth');
  const lengthError = isSubmitted ? findNewPasswordError(value) : null;
  return (
    <PasswordField
      label={t('password.new')}
      value={value}
      hint={t('password.hint', LENGTH_LIMITS)}
      error={lengthError && t(`password.${lengthError}`, LENGTH_LIMITS)}
      autoComplete="new-password"
      enterKeyHint="done"
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}
