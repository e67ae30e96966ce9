import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Notice, useAnnouncement } from '@/components';
import type { PlaybackFailure } from '@/services';

import { useFailureExplanation } from './use-failure-explanation';

interface PlaybackFailureProps {
  failure: PlaybackFailure;
  onRetry: () => void;
}

export function PlaybackFailureNotice({ failure, onRetry }: PlaybackFailureProps) {
  const explanation = useFailureExplanation(failure, onRetry);
  useAnnouncement(explanation.title);
  return <Notice tone="warning" icon={VolumeX} {...explanation} />;
}

/** For a control that has no room for a notice beside it. */
export function PlaybackFailureDialog({
  failure,
  onRetry,
  onDismiss,
}: PlaybackFailureProps & { onDismiss: () => void }) {
  const { t } = useTranslation();
  const { title, message, action } = useFailureExplanation(failure, onRetry);

  function confirmAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <ConfirmDialog
      visible
      icon={VolumeX}
      title={title}
      message={message}
      confirmLabel={action.label}
      cancelLabel={t('actions.close')}
      onConfirm={confirmAction}
      onDismiss={onDismiss}
    />
  );
}
