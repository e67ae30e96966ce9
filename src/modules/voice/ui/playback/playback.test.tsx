import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components';
import { pressControl } from '@dev/testing/user-actions';

import { applyChange, renderVoiceScreen, setSwitch } from '../../testing/render-voice-screen';
import { VoicePreferenceGroup } from '../VoicePreferenceGroup';
import { AudioButton } from './AudioButton';
import { ListeningPlayer } from './ListeningPlayer';
import { PlaybackControls } from './PlaybackControls';

const NO_VOICE_TITLE = 'This phone has no English voice';

function PromptSequence() {
  const [promptNumber, setPromptNumber] = useState(1);
  return (
    <>
      <VoicePreferenceGroup />
      <PlaybackControls autoPlay isRadio text={`Prompt ${promptNumber}`} />
      <Button label="Next" onPress={() => setPromptNumber(promptNumber + 1)} />
    </>
  );
}

async function playTerm() {
  const { audioPlayer } = await renderVoiceScreen(
    <AudioButton text="haul truck" audioUrl="https://audio.caplamp.test/haul-truck.mp3" />,
  );
  await pressControl('Listen: haul truck');
  return audioPlayer;
}

afterEach(() => jest.restoreAllMocks());

describe('AudioButton', () => {
  it('plays its source without effects', async () => {
    expect((await playTerm()).requests).toEqual([
      {
        text: 'haul truck',
        audioUrl: 'https://audio.caplamp.test/haul-truck.mp3',
        rate: 'normal',
        hasSquelch: false,
        hasNoise: false,
      },
    ]);
  });

  it.each([
    ['a second press', () => pressControl('Stop audio')],
    ['blur', () => applyChange(() => router.push('/other'))],
    ['unmount', () => applyChange(() => router.replace('/other'))],
    ['backgrounding', () => applyChange(() => focusManager.setFocused(false))],
  ])('stops on %s', async (_description, causeStop) => {
    const audioPlayer = await playTerm();
    expect(audioPlayer.isPlaying).toBe(true);
    await causeStop();
    expect(audioPlayer.isPlaying).toBe(false);
  });

  it('explains a missing English voice', async () => {
    const audioPlayer = await playTerm();
    await applyChange(() => audioPlayer.finishPlayback('no_english_voice'));
    expect(screen.getByText(NO_VOICE_TITLE)).toBeOnTheScreen();
  });

  it('opens no second dialog when a retry fails on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const audioPlayer = await playTerm();
    await applyChange(() => audioPlayer.finishPlayback('no_english_voice'));

    await pressControl('Try again');
    await applyChange(() => audioPlayer.finishPlayback('no_english_voice'));

    expect(screen.queryByText(NO_VOICE_TITLE)).toBeNull();
  });

  it('opens no dialog when automatic playback fails', async () => {
    const { audioPlayer } = await renderVoiceScreen(<AudioButton autoPlay text="haul truck" />);
    await applyChange(() => audioPlayer.finishPlayback('no_english_voice'));
    expect(screen.queryByText(NO_VOICE_TITLE)).toBeNull();
  });
});

describe('PlaybackControls', () => {
  it('plays each prompt once automatically', async () => {
    const { audioPlayer } = await renderVoiceScreen(<PromptSequence />);
    await applyChange(() => router.push('/other'));
    await applyChange(() => router.back());
    await pressControl('Next');
    expect(audioPlayer.requests).toMatchObject([{ text: 'Prompt 1' }, { text: 'Prompt 2' }]);
  });

  it('does not play automatically when the preference is off', async () => {
    const { audioPlayer } = await renderVoiceScreen(<PromptSequence />);
    await setSwitch('Play audio automatically', false);
    await pressControl('Next');
    expect(audioPlayer.isPlaying).toBe(false);
  });

  it('replays slowly', async () => {
    const { audioPlayer } = await renderVoiceScreen(<PromptSequence />);
    await pressControl('Slow');
    expect(audioPlayer.requests.at(-1).rate).toBe('slow');
  });

  it('adds noise to a radio call only when the preference is on', async () => {
    const { audioPlayer } = await renderVoiceScreen(<PromptSequence />);
    await setSwitch('Radio noise', true);
    await pressControl('Next');
    expect(audioPlayer.requests).toMatchObject([
      { hasSquelch: true, hasNoise: false },
      { hasSquelch: true, hasNoise: true },
    ]);
  });

  it('explains a missing English voice', async () => {
    const { audioPlayer } = await renderVoiceScreen(<PromptSequence />);
    await applyChange(() => audioPlayer.finishPlayback('no_english_voice'));
    await pressControl(NO_VOICE_TITLE);
    expect(screen.getByText(/an English voice in your phone’s/)).toBeOnTheScreen();
  });
});

describe('ListeningPlayer', () => {
  it('plays its text without revealing it', async () => {
    const { audioPlayer } = await renderVoiceScreen(<ListeningPlayer text="Hold at bench 50" />);
    await pressControl('Listen');
    expect(audioPlayer.requests).toMatchObject([{ text: 'Hold at bench 50' }]);
    expect(screen.queryByText(/bench 50/)).toBeNull();
    expect(screen.queryByLabelText(/bench 50/)).toBeNull();
  });
});
