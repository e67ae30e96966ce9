import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, InlineError } from '@/components';

interface SaveButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  onPress: () => Promise<void>;
}

/** A button whose action writes to the phone's storage. It shows a failed write. */
export function SaveButton({ onPress, ...buttonProps }: SaveButtonProps) {
  const { t } = useTranslation('errors');
  const { mutate, isPending, isError } = useMutation({ mutationFn: onPress });
  return (
    <>
      {isError && <InlineError message={t('saveFailed')} />}
      <Button loading={isPending} onPress={mutate} {...buttonProps} />
    </>
  );
}
