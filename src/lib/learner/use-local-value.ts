import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { queryKeys } from '@/lib/query';

import { useLearner } from './learner-context';

function useLocalValueSelection<Selection>(
  select: (localValues: Record<string, unknown>) => Selection,
): Selection {
  const { account, storage } = useLearner();
  return useQuery({
    queryKey: queryKeys.localValues(account.id),
    queryFn: () => storage.getLocalValues(),
    initialData: () => storage.getLocalValues(),
    select,
  }).data;
}

type LocalValue<Value> = [value: Value | null, saveValue: (value: Value | null) => Promise<void>];

function selectValue<Value>(localValues: Record<string, unknown>, name: string): Value | null {
  return (localValues[name] ?? null) as Value | null;
}

function useSaveLocalValue<Value>(name: string) {
  const { account, storage } = useLearner();
  const queryClient = useQueryClient();
  return useCallback(
    async (nextValue: Value | null) => {
      await storage.saveLocalValue(name, nextValue);
      const queryKey = queryKeys.localValues(account.id);
      queryClient.setQueriesData({ queryKey }, storage.getLocalValues());
    },
    [account.id, name, queryClient, storage],
  );
}

/**
 * A JSON value that stays on this phone for this user, such as a draft or a preference. Saving null
 * deletes it. The value changes once it is stored, and the promise rejects when the write fails.
 */
export function useLocalValue<Value>(name: string): LocalValue<Value> {
  const value = useLocalValueSelection((localValues) => selectValue<Value>(localValues, name));
  return [value, useSaveLocalValue(name)];
}

/** Like `useLocalValue`, but a save does not render the caller, which keeps its own state. */
export function useUnobservedLocalValue<Value>(name: string): LocalValue<Value> {
  const { storage } = useLearner();
  return [selectValue(storage.getLocalValues(), name), useSaveLocalValue(name)];
}

/** The local values whose name starts with `prefix`. */
export function useLocalValues<Value>(prefix: string): Value[] {
  return useLocalValueSelection((localValues) =>
    Object.entries(localValues)
      .filter(([name, value]) => name.startsWith(prefix) && value !== null)
      .map(([, value]) => value as Value),
  );
}
