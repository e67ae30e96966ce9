import { useErrorMessage } from '@/lib/i18n';

import { InlineError } from './InlineError';

/** The one-line form of `ErrorNotice`, beside the control whose write failed. */
export function SaveError({ error }: { error: Error | null }) {
  const message = useErrorMessage(error);
  return message ? <InlineError message={message} /> : null;
}
