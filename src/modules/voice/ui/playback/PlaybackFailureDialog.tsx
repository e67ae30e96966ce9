import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ConfirmDialog } from '@/components';
import { openAndroidSettings, type PlaybackFailure } from '@/services';

const ANDROID_VOICE_SETTINGS_INTENT = 'com.android.settings.TTS_SETTINGS';

interface PlaybackFailureDialogProps {
  failure: PlaybackFailure;
  onRetry: () => void;
  onDismiss: () => void;
}

/** iOS has no link to its voice settings, so there the dialog gives the path and offers a retry. */
export function PlaybackFailureDialog({ failure, onRetry, onDismiss }: PlaybackFailureDialogProps) {
  const { t } = useTranslation(['voice', 'common']);
  const isAndroid = Platform.OS === 'android';

  function confirmAction() {
    onDismiss();
    if (isAndroid) openAndroidSettings(ANDROID_VOICE_SETTINGS_INTENT);
    else onRetry();
  }

  return (
    <ConfirmDialog
      visible
      icon={VolumeX}
      iconTone="warning"
      title={t(`playback.failures.${failure}`)}
      message={t(isAndroid ? 'playback.installVoiceOnAndroid' : 'playback.installVoiceOnIos')}
      confirmLabel={t(isAndroid ? 'playback.openVoiceSettings' : 'common:actions.retry')}
      cancelLabel={t('common:actions.close')}
      onConfirm={confirmAction}
      onDismiss={onDismiss}
    />
  );
}
