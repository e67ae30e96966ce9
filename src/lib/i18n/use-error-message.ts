import { useTranslation } from 'react-i18next';

import { ApiError, type ApiErrorCode } from '@/lib/api';
import { StorageWriteError } from '@/lib/storage';

const MESSAGE_KEYS = {
  network_unreachable: 'unreachable',
  validation_failed: 'validationFailed',
  payload_too_large: 'payloadTooLarge',
  unsupported_media_type: 'unexpected',
  unauthorized: 'unauthorized',
  account_deleted: 'accountDeleted',
  invalid_credentials: 'invalidCredentials',
  invalid_code: 'invalidCode',
  reauthentication_required: 'reauthenticationRequired',
  rate_limited: 'rateLimited',
  not_found: 'unexpected',
  service_unavailable: 'serviceUnavailable',
  internal_error: 'unexpected',
} as const satisfies Record<ApiErrorCode, string>;

/** The learner's message for a failed request or write, or undefined when there is no `error`. */
export function useErrorMessage(error: Error | null): string | undefined {
  const { t } = useTranslation('errors');
  if (!error) return undefined;
  if (error instanceof ApiError) return t(MESSAGE_KEYS[error.code]);
  return t(error instanceof StorageWriteError ? 'saveFailed' : 'unexpected');
}
