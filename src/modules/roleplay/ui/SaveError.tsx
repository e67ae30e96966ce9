import { InlineError } from '@/components';
import { useErrorMessage } from '@/lib/i18n';

export function SaveError({ error }: { error: Error | null }) {
  const message = useErrorMessage(error);
  return message ? <InlineError message={message} /> : null;
}
