import type { LocalDate } from '@caplamp/domain/common';
import type { Scorecard, Session } from '@caplamp/domain/scoring';

import type { SyncOperation } from '../routes/sync/schemas/operations';

export interface RecordKeys {
  vocabItemIds: string[];
  dates: LocalDate[];
  refIds: string[];
  nodeIds: string[];
  ruleIds: string[];
  scorecardIds: string[];
}

export interface CompletedSession {
  session: Session;
  scorecard: Scorecard;
}

export function getSessionRecordKeys({ session, scorecard }: CompletedSession): RecordKeys {
  return {
    vocabItemIds: [],
    dates: [],
    refIds: [scorecard.refId],
    nodeIds: [...session.turns, ...scorecard.safetyErrors].flatMap(({ nodeId }) => nodeId ?? []),
    ruleIds: session.turns.flatMap(({ checkedRuleIds }) => checkedRuleIds),
    scorecardIds: [scorecard.id],
  };
}

function getRecordKeys(operation: SyncOperation): Partial<RecordKeys> {
  switch (operation.type) {
    case 'save_plan':
      return { dates: [operation.date] };
    case 'finish_placement':
    case 'complete_task':
      return { dates: [operation.localDate] };
    case 'add_cards':
      return { vocabItemIds: operation.vocabItemIds };
    case 'review_card':
    case 'restore_card':
      return { vocabItemIds: [operation.vocabItemId] };
    case 'complete_session':
      return getSessionRecordKeys(operation);
    case 'answer_drill':
      return { nodeIds: [operation.nodeId] };
    case 'update_profile':
    case 'save_reminder':
    case 'skip_placement':
    case 'abandon_session':
      return {};
  }
}

/** Must cover every record that `applyOperations` reads: one that is not loaded is overwritten. */
export function collectRecordKeys(operations: SyncOperation[]): RecordKeys {
  const keysByOperation = operations.map(getRecordKeys);
  const collectKeys = (name: keyof RecordKeys) =>
    keysByOperation.flatMap((keys) => keys[name] ?? []);
  return {
    vocabItemIds: collectKeys('vocabItemIds'),
    dates: collectKeys('dates'),
    refIds: collectKeys('refIds'),
    nodeIds: collectKeys('nodeIds'),
    ruleIds: collectKeys('ruleIds'),
    scorecardIds: collectKeys('scorecardIds'),
  };
}
