import { useTranslation } from 'react-i18next';

import { Screen } from '../layout/Screen';
import { navigateBack } from '../navigation/navigate-back';
import { EmptyState } from './EmptyState';

export function NotFoundScreen() {
  const { t } = useTranslation(['errors', 'common']);
  return (
    <Screen>
      <EmptyState
        illustration="signpost"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('common:actions.back'), onPress: navigateBack }}
      />
    </Screen>
  );
}
