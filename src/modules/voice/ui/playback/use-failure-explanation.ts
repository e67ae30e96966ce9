import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import type { PlaybackFailure } from '@/services';

const ANDROID_VOICE_SETTINGS_INTENT = 'com.android.settings.TTS_SETTINGS';

function openVoiceSettings(): void {
  // Some manufacturers remove this screen.
  Linking.sendIntent(ANDROID_VOICE_SETTINGS_INTENT).catch(() => Linking.openSettings());
}

/** What to tell the learner about `failure`. iOS has no link to its voice settings. */
export function useFailureExplanation(failure: PlaybackFailure, retryPlayback: () => void) {
  const { t } = useTranslation(['voice', 'common']);
  const isAndroid = Platform.OS === 'android';
  return {
    title: t(`playback.failures.${failure}`),
    message: t(isAndroid ? 'playback.installVoiceOnAndroid' : 'playback.installVoiceOnIos'),
    action: isAndroid
      ? { label: t('playback.openVoiceSettings'), onPress: openVoiceSettings }
      : { label: t('common:actions.retry'), onPress: retryPlayback },
  };
}
