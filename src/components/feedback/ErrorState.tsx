import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './use-announcement';

interface ErrorStateProps {
  title?: string;
  message?: string;
  illustration?: 'error' | 'offline';
  onRetry: () => void;
}

export function ErrorState({ title, message, illustration = 'error', onRetry }: ErrorStateProps) {
  const { t } = useTranslation(['errors', 'common']);
  const displayedTitle = title ?? t('load.title');
  useAnnouncement(displayedTitle);

  return (
    <EmptyState
      illustration={illustration}
      title={displayedTitle}
      message={message ?? t('load.message')}
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
