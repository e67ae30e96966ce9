import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { Card, IconButton, Row } from '@/components';
import { useAppTheme } from '@/lib/theme';

import { usePlayback, type AudioSource, type PlaybackOptions } from '../../data/use-playback';
import { Waveform } from '../Waveform';
import { PlaybackFailureNotice } from './PlaybackFailureNotice';
import { RateAction } from './RateAction';

/** Decorative: speech synthesis reports no levels. */
const BAR_LEVELS = [0.2, 0.5, 0.9, 0.6, 0.3, 0.7, 1, 0.5, 0.2, 0.6, 0.8, 0.4, 0.7, 0.35, 0.15];
const FRAME_INTERVAL_MS = 120;

function PlaybackIndicator({ isPlaying }: { isPlaying: boolean }) {
  const { tones } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const [offset, setOffset] = useState(0);

  useEffect(() => {
    if (!isPlaying || isMotionReduced) return;
    const advanceFrame = () => setOffset((current) => (current + 1) % BAR_LEVELS.length);
    const timer = setInterval(advanceFrame, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, isMotionReduced]);

  return (
    <Waveform
      levels={[...BAR_LEVELS.slice(offset), ...BAR_LEVELS.slice(0, offset)]}
      color={isPlaying ? tones.info.graphic : tones.info.border}
    />
  );
}

/** Plays `text` without showing it, to sighted learners or to screen readers. */
export function ListeningPlayer({ autoPlay, ...source }: AudioSource & PlaybackOptions) {
  const { t } = useTranslation('voice');
  const playback = usePlayback(source, { autoPlay });
  const isPlaying = playback.activeRate !== null;

  return (
    <Card tone="info">
      <Row gap="md">
        <IconButton
          icon={isPlaying ? Square : Volume2}
          label={t(isPlaying ? 'playback.stop' : 'playback.listen')}
          variant="solid"
          tone="info"
          size="primary"
          onPress={isPlaying ? playback.stop : playback.play}
        />
        <PlaybackIndicator isPlaying={isPlaying} />
        <RateAction playback={playback} rate="slow" />
      </Row>
      {playback.failure && (
        <PlaybackFailureNotice failure={playback.failure} onRetry={playback.play} />
      )}
    </Card>
  );
}
