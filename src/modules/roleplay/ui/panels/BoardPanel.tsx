import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Cog from 'lucide-react-native/icons/cog';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Badge, Column, IconDisc, Row, Text } from '@/components';
import type { BoardRow } from '@/lib/api';
import type { Tone } from '@/lib/theme';

import { getBoardRows } from '../../logic/board-rows';
import type { RolePlayDraft } from '../../logic/role-play-content';
import { Panel } from './Panel';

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

interface BoardPanelProps {
  draft: RolePlayDraft;
  title: string;
  isCompact: boolean;
}

export function BoardPanel({ draft, title, isCompact }: BoardPanelProps) {
  const { t } = useTranslation('roleplay');
  const rows = getBoardRows(draft);
  const updateCount = rows.filter(({ isUpdated }) => isUpdated).length;

  return (
    <Panel
      icon={ClipboardCheck}
      title={title}
      summary={updateCount > 0 ? t('board.updateCount', { count: updateCount }) : undefined}
      isCompact={isCompact}
    >
      {rows.map(({ id, kind, label, detail, status, isUpdated }) => (
        <Row key={id} accessible gap="md">
          <IconDisc
            icon={KIND_ICONS[kind]}
            tone={STATUS_TONES[status]}
            solid={isUpdated}
            size={32}
          />
          <Column flex={1}>
            <Text variant="labelMedium">{label}</Text>
            <Text variant="bodySmall" color="muted">
              {detail}
            </Text>
          </Column>
          <Badge tone={STATUS_TONES[status]} label={t(`board.statuses.${status}`)} />
        </Row>
      ))}
    </Panel>
  );
}
