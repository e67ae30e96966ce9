import { createErrorResponse } from '@dev/testing/fake-api-server';
import { advanceTimers } from '@dev/testing/render-app';
import { pressControl } from '@dev/testing/user-actions';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { applyChange, renderVoiceScreen, setSwitch } from '../../testing/render-voice-screen';
import { VoicePreferenceGroup } from '../VoicePreferenceGroup';
import { AnswerComposer } from './AnswerComposer';

const TRANSCRIPT = 'Truck 14, loud and clear, over.';

async function renderComposer(permissionStatus) {
  const onSubmit = jest.fn(async () => {});
  const context = await renderVoiceScreen(
    <>
      <VoicePreferenceGroup />
      <AnswerComposer onSubmit={onSubmit} />
    </>,
    permissionStatus,
  );
  context.server.setRoute('POST /transcribe', () => ({ transcript: TRANSCRIPT }));
  return { ...context, onSubmit };
}

/** Returns the function that releases the button. */
async function holdMicrophone(durationMs) {
  const microphone = screen.getByRole('button', { name: 'Hold to talk' });
  fireEvent(microphone, 'pressIn');
  await advanceTimers(durationMs);
  return async () => {
    fireEvent(microphone, 'pressOut');
    await advanceTimers(1000);
  };
}

async function recordAnswer(durationMs = 3000) {
  const releaseMicrophone = await holdMicrophone(durationMs);
  await releaseMicrophone();
}

describe('transcript', () => {
  it('uploads the recorded bytes', async () => {
    const { server } = await renderComposer();
    server.setRoute('POST /transcribe', async (request) => ({
      transcript: new Uint8Array(await request.arrayBuffer()).join(' '),
    }));
    await recordAnswer();
    expect(screen.getByText('1 2 3')).toBeOnTheScreen();
  });

  it('is submitted on Send, with the duration of the recording', async () => {
    const { onSubmit } = await renderComposer();
    await recordAnswer();
    await pressControl('Send');
    expect(onSubmit.mock.calls).toEqual([
      [{ transcript: TRANSCRIPT, audioDurationMs: expect.closeTo(3000, -3), edited: false }],
    ]);
  });

  it('can be edited once', async () => {
    const { onSubmit } = await renderComposer();
    await recordAnswer();

    await pressControl('Edit');
    fireEvent.changeText(screen.getByDisplayValue(TRANSCRIPT), 'Truck 40, over.');
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
    await pressControl('Send');

    expect(onSubmit.mock.lastCall).toMatchObject([{ transcript: 'Truck 40, over.', edited: true }]);
  });

  it('gives way to the microphone after an edited answer is sent', async () => {
    await renderComposer();
    await recordAnswer();
    await pressControl('Edit');
    await pressControl('Send');
    expect(screen.getByRole('button', { name: 'Hold to talk' })).toBeOnTheScreen();
  });

  it('is discarded by Record again', async () => {
    await renderComposer();
    await recordAnswer();
    await pressControl('Record again');
    await pressControl('Type');
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
  });

  it('stays when onSubmit rejects', async () => {
    const { onSubmit } = await renderComposer();
    onSubmit.mockRejectedValue(new Error('Disk full'));
    await recordAnswer();
    await pressControl('Send');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t save/);
    expect(screen.getByText(TRANSCRIPT)).toBeOnTheScreen();
  });

  it('is ignored when it arrives after Cancel', async () => {
    const { server } = await renderComposer();
    server.setRoute(
      'POST /transcribe',
      () => new Promise((resolve) => setTimeout(resolve, 5000, { transcript: TRANSCRIPT })),
    );
    await recordAnswer();
    await pressControl('Cancel');
    await advanceTimers(5000);
    expect(screen.queryByText(TRANSCRIPT)).toBeNull();
  });
});

describe('hold', () => {
  it('shows the elapsed time', async () => {
    await renderComposer();
    await holdMicrophone(7000);
    expect(screen.getByText('0:07 / 1:00')).toBeOnTheScreen();
  });

  it('ends by itself at 60 s', async () => {
    await renderComposer();
    await holdMicrophone(70_000);
    expect(screen.getByText(TRANSCRIPT)).toBeOnTheScreen();
  });

  it('uploads nothing after 3 s of silence', async () => {
    const { audioRecorder, server } = await renderComposer();
    audioRecorder.levelDb = -60;
    await recordAnswer();
    expect(screen.getByText(/We didn’t hear you/)).toBeOnTheScreen();
    expect(server.requestLog).toEqual([]);
  });

  it('treats noise without words as silence', async () => {
    const { server } = await renderComposer();
    server.setRoute('POST /transcribe', () => ({ transcript: '' }));
    await recordAnswer();
    expect(screen.getByText(/We didn’t hear you/)).toBeOnTheScreen();
  });

  it('gives a hint and turns the microphone off after 80 ms', async () => {
    const { audioRecorder } = await renderComposer();
    await recordAnswer(80);
    expect(screen.getByText('Keep holding the button while you speak.')).toBeOnTheScreen();
    expect(audioRecorder.isRecording).toBe(false);
  });

  it('works after a hold of 80 ms', async () => {
    await renderComposer();
    await recordAnswer(80);
    await recordAnswer(3000);
    expect(screen.getByText(TRANSCRIPT)).toBeOnTheScreen();
  });

  it('records nothing behind the permission prompt', async () => {
    const { audioRecorder } = await renderComposer('undetermined');
    await holdMicrophone(3000);
    expect(audioRecorder.isRecording).toBe(false);
    expect(screen.getByText(/The microphone is ready/)).toBeOnTheScreen();
  });

  it.each([
    ['a phone call', (audioRecorder) => void (audioRecorder.isInterrupted = true)],
    ['backgrounding', () => focusManager.setFocused(false)],
  ])('is discarded when %s interrupts it', async (_description, interruptHold) => {
    const { audioRecorder, server } = await renderComposer();
    const releaseMicrophone = await holdMicrophone(3000);

    await applyChange(() => interruptHold(audioRecorder));
    await releaseMicrophone();

    expect(screen.getByText(/The recording was interrupted/)).toBeOnTheScreen();
    expect(server.requestLog).toEqual([]);
  });

  it.each(['push', 'replace'])('turns the microphone off on router.%s', async (method) => {
    const { audioRecorder } = await renderComposer();
    await holdMicrophone(3000);
    await applyChange(() => router[method]('/other'));
    await advanceTimers(200);
    expect(audioRecorder.isRecording).toBe(false);
  });

  it('continues when the connection drops', async () => {
    await renderComposer();
    await holdMicrophone(3000);
    await applyChange(() => onlineManager.setOnline(false));
    expect(screen.getByRole('button', { name: 'Release to finish' })).toBeOnTheScreen();
  });
});

describe('tap to toggle', () => {
  it('replaces holding when the preference is on', async () => {
    await renderComposer();
    await setSwitch('Tap to talk', true);

    await pressControl('Tap to talk');
    await advanceTimers(3000);
    await pressControl('Tap to finish');
    await advanceTimers(1000);

    expect(screen.getByText(TRANSCRIPT)).toBeOnTheScreen();
  });

  it.each(['accessibilityTap', 'accessibilityAction'])('starts on %s', async (eventName) => {
    await renderComposer();
    fireEvent(screen.getByRole('button', { name: 'Hold to talk' }), eventName);
    await advanceTimers(3000);
    expect(screen.getByRole('button', { name: 'Tap to finish' })).toBeOnTheScreen();
  });
});

describe('fallback to text', () => {
  it('follows a failed transcription', async () => {
    const { server } = await renderComposer();
    server.setRoute('POST /transcribe', () => createErrorResponse(503, 'service_unavailable'));
    await recordAnswer();
    expect(screen.getByText(/We couldn’t turn your voice into text/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your answer')).toBeOnTheScreen();
  });

  it('says that a recording was lost with the connection', async () => {
    const { server } = await renderComposer();
    server.setRoute('POST /transcribe', () => Promise.reject(new TypeError('Network failure')));
    const releaseMicrophone = await holdMicrophone(3000);
    await applyChange(() => onlineManager.setOnline(false));
    await releaseMicrophone();
    expect(screen.getByText(/your recording was not sent/)).toBeOnTheScreen();
  });

  it('follows a transcription that takes over 15 s', async () => {
    const { server } = await renderComposer();
    server.setRoute('POST /transcribe', () => new Promise(() => {}));
    await recordAnswer();
    await advanceTimers(15_000);
    expect(screen.getByLabelText('Your answer')).toBeOnTheScreen();
  });

  it('follows a recorder that fails to start', async () => {
    const { audioRecorder } = await renderComposer();
    jest.spyOn(audioRecorder, 'record').mockRejectedValue(new Error('Microphone in use'));
    await holdMicrophone(100);
    expect(screen.getByText(/The microphone didn’t start/)).toBeOnTheScreen();
  });

  it('follows a refusal at the permission prompt', async () => {
    const { audioRecorder } = await renderComposer('undetermined');
    audioRecorder.promptResult = 'denied';
    await holdMicrophone(100);
    expect(screen.getByLabelText('Your answer')).toBeOnTheScreen();
  });
});
