import { getLocalDate } from '@caplamp/domain/common';
import { useMutation } from '@tanstack/react-query';

import type { Operation } from '@/lib/api';
import { useServices } from '@/services';

import { useLearner } from './learner-context';
import { usePublishUserState } from './use-user-state';

type OmitFromUnion<Union, Key extends keyof Union> = Union extends unknown
  ? Omit<Union, Key>
  : never;

export type OperationInput = OmitFromUnion<Operation, 'id' | 'occurredAt' | 'localDate'>;

/** Writes operations to the outbox, all or none. It succeeds without the network. */
export function useRecordOperations() {
  const { clock, generateId } = useServices();
  const { storage } = useLearner();
  const publishUserState = usePublishUserState();

  return useMutation({
    mutationFn: (inputs: OperationInput[]) => {
      const now = clock.getNow();
      const occurredAt = now.toISOString();
      const localDate = getLocalDate(now, clock.getTimeZone());
      return storage.appendOperations(
        inputs.map((input) => ({ ...input, id: generateId(), occurredAt, localDate })),
      );
    },
    onSuccess: publishUserState,
  });
}
