import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Row } from '../layout/Flex';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

export function PracticeNotice() {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Icon icon={Info} size={16} />
      <Text variant="bodyMedium" color="muted">
        {t('practiceOnly')}
      </Text>
    </Row>
  );
}
