import type { LucideIcon } from 'lucide-react-native';

import type { Tone } from '@/lib/theme';

import { Column, Row } from '../layout/Flex';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

interface CardTitleProps {
  title: string;
  icon?: LucideIcon;
  tone?: Tone;
  detail?: string;
}

export function CardTitle({ title, icon, tone, detail }: CardTitleProps) {
  return (
    <Row gap="sm">
      {icon && <Icon icon={icon} color={tone} size={22} />}
      <Column flex={1}>
        <Text role="heading" variant="titleSmall" color={tone}>
          {title}
        </Text>
      </Column>
      {detail ? (
        <Text variant="bodyMedium" color="muted">
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}
