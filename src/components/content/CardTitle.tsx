import type { LucideIcon } from 'lucide-react-native';

import type { Tone } from '@/lib/theme';

import { Row } from '../layout/Flex';
import { Icon } from '../text/Icon';
import { HeadingRow } from './HeadingRow';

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
      <HeadingRow
        title={title}
        detail={detail}
        variant="titleSmall"
        tone={tone}
        style={{ flex: 1 }}
      />
    </Row>
  );
}
