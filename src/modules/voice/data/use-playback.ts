import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import { useServices, type PlaybackRate } from '@/services';

import { useIsScreenActive } from './use-is-screen-active';
import { useVoicePreferences } from './use-voice-preferences';

export interface AudioSource {
  text: string;
  audioUrl?: string | null;
  /** Adds squelch tones and, if the learner has turned it on, background noise. */
  isRadio?: boolean;
}

export interface PlaybackOptions {
  /** Plays each source once, unless the learner has turned automatic playback off. */
  autoPlay?: boolean;
  autoPlayRate?: PlaybackRate;
}

export function usePlayback(
  { text, audioUrl = null, isRadio = false }: AudioSource,
  { autoPlay = false, autoPlayRate }: PlaybackOptions = {},
) {
  const { audioPlayer } = useServices();
  const [{ autoPlayPrompts, radioNoise }] = useVoicePreferences();
  const isScreenActive = useIsScreenActive();
  const controllerRef = useRef<AbortController | null>(null);

  const stop = useCallback(() => controllerRef.current?.abort(), []);

  const playback = useMutation({
    mutationFn: ({ rate, signal }: { rate: PlaybackRate; signal: AbortSignal }) => {
      const effects = { hasSquelch: isRadio, hasNoise: isRadio && radioNoise };
      return audioPlayer.play({ text, audioUrl, rate, ...effects }, signal);
    },
  });
  const activeRate = playback.isPending ? playback.variables.rate : null;
  const failure = playback.isSuccess && playback.data !== 'ended' ? playback.data : null;

  function play(rate: PlaybackRate = 'normal'): void {
    stop();
    controllerRef.current = new AbortController();
    playback.mutate({ rate, signal: controllerRef.current.signal });
  }

  const playAutomatically = useEffectEvent(() => {
    if (autoPlayPrompts && isScreenActive) play(autoPlayRate);
  });

  useEffect(() => stop, [stop, text, audioUrl, isScreenActive]);

  useEffect(() => {
    if (autoPlay) playAutomatically();
  }, [autoPlay, text, audioUrl]);

  return {
    activeRate,
    failure,
    play,
    stop,
    toggle: (rate: PlaybackRate = 'normal') => (activeRate === rate ? stop() : play(rate)),
  };
}

export type Playback = ReturnType<typeof usePlayback>;
