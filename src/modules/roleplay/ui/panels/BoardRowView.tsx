import Cog from 'lucide-react-native/icons/cog';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Column, IconDisc, Row, Text } from '@/components';
import type { BoardRow } from '@/lib/api';
import type { Tone } from '@/lib/theme';

import type { UpdatedBoardRow } from '../../logic/board-rows';

const KIND_ICONS = { crew: Users, equipment: Cog, hazard: TriangleAlert };

const STATUS_TONES: Record<BoardRow['status'], Tone> = {
  available: 'info',
  assigned: 'success',
  running: 'success',
  done: 'success',
  waiting: 'warning',
  resting: 'neutral',
  isolated: 'accent',
  out_of_service: 'danger',
  no_entry: 'danger',
  missing: 'danger',
};

export const BoardRowView = memo(function BoardRowView({
  kind,
  label,
  detail,
  status,
  isUpdated,
}: UpdatedBoardRow) {
  const { t } = useTranslation('roleplay');
  return (
    <Row accessible gap="md">
      <IconDisc icon={KIND_ICONS[kind]} tone={STATUS_TONES[status]} solid={isUpdated} size={32} />
      <Column flex={1}>
        <Text variant="labelMedium">{label}</Text>
        <Text variant="bodySmall" color="muted">
          {detail}
        </Text>
      </Column>
      <Badge tone={STATUS_TONES[status]} label={t(`board.statuses.${status}`)} />
    </Row>
  );
});
