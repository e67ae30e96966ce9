import { MAX_FREE_TEXT_LENGTH } from '@caplamp/domain/common';
import { useTranslation } from 'react-i18next';

import type { SubmitError } from '../../logic/composer-state';

export function useSubmitErrorMessage(error: SubmitError | null): string | null {
  const { t } = useTranslation('errors');
  if (error === null) return null;
  if (error === 'save_failed') return t('saveFailed');
  return t(`textLength.${error}`, { maxLength: MAX_FREE_TEXT_LENGTH });
}
