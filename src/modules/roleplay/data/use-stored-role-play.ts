import { buildRolePlayResult, getProgress } from '@caplamp/domain/roleplay';

import { useCatalogue } from '@/lib/catalogue';
import { useLocalValue, useLocalValues, useRecordOperations } from '@/lib/learner';
import { useServices } from '@/services';

import type { RolePlayDraft } from '../logic/role-play-content';

const DRAFT_PREFIX = 'roleplay-draft:';

export function getDraftName(scenarioId: string): string {
  return DRAFT_PREFIX + scenarioId;
}

export function useStoredDraft(scenarioId: string) {
  return useLocalValue<RolePlayDraft>(getDraftName(scenarioId));
}

/** The unfinished role-play that was started last. */
export function useResumableRolePlay() {
  const drafts = useLocalValues<RolePlayDraft>(DRAFT_PREFIX);
  const [draft] = [...drafts].sort((first, second) =>
    second.state.startedAt.localeCompare(first.state.startedAt),
  );
  if (!draft) return null;
  return { scenario: draft.content.scenario, progress: getProgress(draft.content, draft.state) };
}

/** Returns a function that writes a draft to the outbox, as completed or as abandoned. */
export function useRecordResult() {
  const { clock } = useServices();
  const { languageRules } = useCatalogue();
  const { mutateAsync: recordOperations } = useRecordOperations();

  return (draft: RolePlayDraft) => {
    const now = clock.getNow().toISOString();
    const { session, scorecard } = buildRolePlayResult({ ...draft, languageRules, now });
    return recordOperations(
      session.state === 'completed'
        ? [
            { type: 'complete_session', session, scorecard },
            { type: 'complete_task', task: { type: 'roleplay', refId: session.refId } },
          ]
        : [{ type: 'abandon_session', session }],
    );
  };
}
