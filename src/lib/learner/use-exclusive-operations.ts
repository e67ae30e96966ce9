import { useRef } from 'react';

import { useRecordOperations, type OperationInput } from './use-record-operations';

/** `useRecordOperations` for a button: a call is ignored while the previous write is in progress. */
export function useExclusiveOperations() {
  const { mutate, isPending, isSuccess, error } = useRecordOperations();
  // Two taps can arrive before the render in which `isPending` is true.
  const isWritingRef = useRef(false);

  function recordOperations(inputs: OperationInput[], onSuccess: () => void) {
    if (isWritingRef.current) return;
    isWritingRef.current = true;
    mutate(inputs, {
      onSuccess,
      onSettled: () => {
        isWritingRef.current = false;
      },
    });
  }

  return { recordOperations, isPending, isSuccess, error };
}
