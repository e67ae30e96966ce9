import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';

import { getBoardRows } from '../../logic/board-rows';
import type { RolePlayDraft } from '../../logic/role-play-content';
import { BoardRowView } from './BoardRowView';
import { Panel } from './Panel';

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
      {rows.map((row) => (
        <BoardRowView key={row.id} {...row} />
      ))}
    </Panel>
  );
}
