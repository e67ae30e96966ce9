import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';

import { Button, SaveError } from '@/components';

interface SaveButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  onPress: () => Promise<void>;
}

/** A button whose action writes to the phone's storage. It shows a failed write. */
export function SaveButton({ onPress, ...buttonProps }: SaveButtonProps) {
  const { mutate, isPending, error } = useMutation({ mutationFn: onPress });
  return (
    <>
      <SaveError error={error} />
      <Button loading={isPending} onPress={mutate} {...buttonProps} />
    </>
  );
}
