import AudioLines from 'lucide-react-native/icons/audio-lines';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';
import type { TARGET_SIZES } from '@/lib/theme';

import { usePlayback, type AudioSource, type PlaybackOptions } from '../../data/use-playback';
import { PlaybackFailureDialog } from './PlaybackFailureDialog';

interface AudioButtonProps extends AudioSource, Pick<PlaybackOptions, 'autoPlay'> {
  size?: keyof typeof TARGET_SIZES;
  /** Read by screen readers. The default quotes `text`. */
  label?: string;
}

export function AudioButton({ size, label, autoPlay, ...source }: AudioButtonProps) {
  const { t } = useTranslation('voice');
  const { activeRate, failure, play, toggle } = usePlayback(source, { autoPlay });
  // A failure of automatic playback changes the icon and opens no dialog.
  const [pressedText, setPressedText] = useState<string | null>(null);
  const idleIcon = failure ? VolumeX : Volume2;
  const idleLabel = label ?? t('playback.listenTo', { text: source.text });

  function togglePlayback() {
    setPressedText(source.text);
    toggle();
  }

  return (
    <>
      <IconButton
        icon={activeRate ? AudioLines : idleIcon}
        label={activeRate ? t('playback.stop') : idleLabel}
        variant={activeRate ? 'solid' : 'tinted'}
        tone={failure ? 'warning' : 'info'}
        size={size}
        onPress={togglePlayback}
      />
      {failure && pressedText === source.text && (
        <PlaybackFailureDialog
          failure={failure}
          // A failed retry opens no dialog: iOS cannot present one while this one is closing.
          onRetry={play}
          onDismiss={() => setPressedText(null)}
        />
      )}
    </>
  );
}
