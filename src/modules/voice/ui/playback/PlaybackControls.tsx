import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components';
import { SPACING } from '@/lib/theme';

import { usePlayback, type AudioSource, type PlaybackOptions } from '../../data/use-playback';
import { PlaybackFailureNotice } from './PlaybackFailureNotice';
import { RateAction } from './RateAction';

/** Replay and Slow, followed by any `PlaybackAction` children. */
export function PlaybackControls({
  autoPlay,
  autoPlayRate,
  children,
  ...source
}: PropsWithChildren<AudioSource & PlaybackOptions>) {
  const playback = usePlayback(source, { autoPlay, autoPlayRate });
  return (
    <Column>
      <Row wrap style={styles.actions}>
        <RateAction playback={playback} rate="normal" />
        <RateAction playback={playback} rate="slow" />
        {children}
      </Row>
      {playback.failure && (
        <Column style={styles.failure}>
          <PlaybackFailureNotice failure={playback.failure} onRetry={playback.play} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Aligns the first icon with the text above it.
  actions: { marginHorizontal: -SPACING.sm },
  failure: { paddingBottom: SPACING.sm },
});
