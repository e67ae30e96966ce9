import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { TextField } from '@/components';

import { isPlausibleEmail } from '../logic/credentials';

interface EmailFieldProps extends TextInputProps {
  value: string;
  /** An incomplete address is an error only after a submit. */
  isSubmitted: boolean;
}

export function EmailField({ isSubmitted, ...inputProps }: EmailFieldProps) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      labelHidden
      label={t('email.label')}
      icon={Mail}
      error={isSubmitted && !isPlausibleEmail(inputProps.value) ? t('email.invalid') : null}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      {...inputProps}
    />
  );
}
