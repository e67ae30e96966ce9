import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/lib/api';
import { useErrorMessage } from '@/lib/i18n';

import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: Error | null;
  /** Offered only when the same request can succeed on another attempt. */
  onRetry?: () => void;
}

/** Explains a failed request or write, and renders nothing without an `error`. */
export function ErrorNotice({ error, onRetry }: ErrorNoticeProps) {
  const { t } = useTranslation();
  const message = useErrorMessage(error);
  if (!message) return null;

  const isTransient = hasErrorCode(
    error,
    'network_unreachable',
    'service_unavailable',
    'internal_error',
  );
  const action =
    onRetry && isTransient ? { label: t('actions.retry'), onPress: onRetry } : undefined;
  return <Notice tone="danger" message={message} action={action} />;
}
