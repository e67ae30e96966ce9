import { getAnswerNode, getBranch } from '@caplamp/domain/roleplay';

import type { BoardRow } from '@/lib/api';

import type { RolePlayDraft } from './role-play-content';

export interface UpdatedBoardRow extends BoardRow {
  /** True when the last completed turn changed the row. */
  isUpdated: boolean;
}

/** The scenario's board after the updates of the branches taken. */
export function getBoardRows({ content: { scenario }, state }: RolePlayDraft): UpdatedBoardRow[] {
  const updatesByTurn = state.completedTurns.map(
    ({ nodeId, intent }) => getBranch(getAnswerNode(scenario, nodeId), intent).boardUpdates,
  );
  const latestUpdates = new Map(updatesByTurn.flat().map((update) => [update.rowId, update]));
  const updatedRowIds = updatesByTurn.at(-1)?.map(({ rowId }) => rowId) ?? [];
  return (scenario.board?.rows ?? []).map((row) => {
    const { detail, status } = latestUpdates.get(row.id) ?? row;
    return { ...row, detail, status, isUpdated: updatedRowIds.includes(row.id) };
  });
}
