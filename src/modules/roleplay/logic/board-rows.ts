import type { Translatable } from '@caplamp/domain/common';
import { getAnswerNode, getBranch } from '@caplamp/domain/roleplay';

import type { BoardRow } from '@/lib/api';

import type { RolePlayDraft } from './role-play-content';

export interface UpdatedBoardRow extends BoardRow {
  /** True when the last completed turn changed the row. */
  isUpdated: boolean;
}

/** An update without translations leaves the row with none, because the old detail is outdated. */
function mergeTranslations(
  row: BoardRow,
  update: Partial<Translatable<'detail'>>,
): BoardRow['translations'] {
  if (!row.translations || !update.translations) return undefined;
  return {
    es: { ...row.translations.es, ...update.translations.es },
    pt: { ...row.translations.pt, ...update.translations.pt },
  };
}

/** The scenario's board after the updates of the branches taken. */
export function getBoardRows({ content: { scenario }, state }: RolePlayDraft): UpdatedBoardRow[] {
  const updatesByTurn = state.completedTurns.map(
    ({ nodeId, intent }) => getBranch(getAnswerNode(scenario, nodeId), intent).boardUpdates,
  );
  const latestUpdates = new Map(updatesByTurn.flat().map((update) => [update.rowId, update]));
  const updatedRowIds = updatesByTurn.at(-1)?.map(({ rowId }) => rowId) ?? [];
  return (scenario.board?.rows ?? []).map((row) => {
    const update = latestUpdates.get(row.id);
    if (!update) return { ...row, isUpdated: false };
    return {
      ...row,
      detail: update.detail,
      status: update.status,
      translations: mergeTranslations(row, update),
      isUpdated: updatedRowIds.includes(row.id),
    };
  });
}
