import { getTranslatedField } from '@caplamp/domain/common';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Translations } from '@/components';

import { getBoardRows } from '../../logic/board-rows';
import type { RolePlayDraft } from '../../logic/role-play-content';
import { TranslationToggle } from '../conversation/TranslationToggle';
import { BoardRowView } from './BoardRowView';
import { Panel } from './Panel';

interface BoardPanelProps {
  draft: RolePlayDraft;
  title: string;
  isCompact: boolean;
}

export function BoardPanel({ draft, title, isCompact }: BoardPanelProps) {
  const { t } = useTranslation('roleplay');
  const [isTranslated, setIsTranslated] = useState(false);
  const titleTranslations = draft.content.scenario.board?.translations;
  const rows = getBoardRows(draft);
  const updateCount = rows.filter(({ isUpdated }) => isUpdated).length;
  const hasTranslations = Boolean(titleTranslations) || rows.some((row) => row.translations);

  return (
    <Panel
      icon={ClipboardCheck}
      title={title}
      summary={updateCount > 0 ? t('board.updateCount', { count: updateCount }) : undefined}
      isCompact={isCompact}
      footer={
        hasTranslations && <TranslationToggle value={isTranslated} onChange={setIsTranslated} />
      }
    >
      {isTranslated && titleTranslations && (
        <Translations
          getText={(language) =>
            getTranslatedField({ title, translations: titleTranslations }, 'title', language)
          }
        />
      )}
      {rows.map((row) => (
        <BoardRowView key={row.id} {...row} isTranslated={isTranslated} />
      ))}
    </Panel>
  );
}
