import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '../layout/Screen';
import { ErrorState } from './ErrorState';

/** Replaces the navigator after a render error. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation('errors');
  return (
    <Screen>
      <ErrorState title={t('render.title')} message={t('render.message')} onRetry={retry} />
    </Screen>
  );
}
