import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Row } from '../layout/Flex';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { useAnnouncement } from './use-announcement';

export function InlineError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Row accessible role="alert" gap="sm">
      <Icon icon={CircleAlert} color="danger" size={16} />
      <Text variant="bodyMedium" color="danger">
        {message}
      </Text>
    </Row>
  );
}
