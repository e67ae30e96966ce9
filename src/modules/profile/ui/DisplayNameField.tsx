import { findTextLengthError, MAX_DISPLAY_NAME_LENGTH } from '@caplamp/domain/common';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components';

interface DisplayNameFieldProps {
  value: string;
  /** An empty name is an error only after a submit. */
  isSubmitted: boolean;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

export function isValidDisplayName(displayName: string): boolean {
  return findTextLengthError(displayName, MAX_DISPLAY_NAME_LENGTH) === null;
}

export function DisplayNameField({
  value,
  isSubmitted,
  onChange,
  onSubmit,
}: DisplayNameFieldProps) {
  const { t } = useTranslation(['profile', 'errors']);
  const lengthError = findTextLengthError(value, MAX_DISPLAY_NAME_LENGTH);
  const errorMessages = {
    empty: isSubmitted ? t('name.required') : null,
    too_long: t('errors:textLength.too_long', { maxLength: MAX_DISPLAY_NAME_LENGTH }),
  };

  return (
    <TextField
      labelHidden
      autoFocus
      label={t('name.label')}
      icon={User}
      value={value}
      error={lengthError && errorMessages[lengthError]}
      characterLimit={MAX_DISPLAY_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}
