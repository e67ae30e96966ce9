import { advanceTimers } from '@dev/testing/render-app';
import { pressControl } from '@dev/testing/user-actions';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';

import { applyChange, renderVoiceScreen } from '../../testing/render-voice-screen';
import { AnswerComposer } from './AnswerComposer';

const getTextBox = () => screen.getByLabelText('Your answer');
const queryMicrophone = () => screen.queryByRole('button', { name: 'Hold to talk' });

async function renderComposer(permissionStatus) {
  const onSubmit = jest.fn(async () => {});
  const context = await renderVoiceScreen(<AnswerComposer onSubmit={onSubmit} />, permissionStatus);
  return { ...context, onSubmit };
}

async function renderWithText(text) {
  const context = await renderComposer();
  await pressControl('Type');
  fireEvent.changeText(getTextBox(), text);
  return context;
}

async function returnToApp() {
  await applyChange(() => focusManager.setFocused(false));
  await applyChange(() => focusManager.setFocused(true));
}

describe('typed answer', () => {
  it('is submitted trimmed', async () => {
    const { onSubmit } = await renderWithText('  It is isolated. \n');
    await pressControl('Send');
    expect(onSubmit).toHaveBeenCalledWith({
      transcript: 'It is isolated.',
      audioDurationMs: 0,
      edited: false,
    });
  });

  it('leaves an empty text box for the next answer', async () => {
    await renderWithText('It is isolated.');
    await pressControl('Send');
    expect(getTextBox()).toHaveDisplayValue('');
  });

  it.each([
    ['blank', '  ', 'Type something first.'],
    ['2,001 characters long', 'a'.repeat(2001), /Use 2,?000 characters or fewer/],
  ])('is refused inline when %s', async (_description, text, expectedMessage) => {
    const { onSubmit } = await renderWithText(text);
    await pressControl('Send');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('stays when onSubmit rejects', async () => {
    const { onSubmit } = await renderWithText('It is isolated.');
    onSubmit.mockRejectedValue(new Error('Disk full'));
    await pressControl('Send');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t save/);
    expect(getTextBox()).toHaveDisplayValue('It is isolated.');
  });

  it('is submitted once for two taps in one frame', async () => {
    const { onSubmit } = await renderWithText('It is isolated.');
    const sendButton = screen.getByRole('button', { name: 'Send' });
    act(() => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });
    await advanceTimers();
    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  it('survives a switch to the microphone and back', async () => {
    await renderWithText('It is isolated.');
    await pressControl('Speak');
    await pressControl('Type');
    expect(getTextBox()).toHaveDisplayValue('It is isolated.');
  });
});

describe('denied microphone', () => {
  it('is replaced by a text box', async () => {
    await renderComposer('denied');
    expect(getTextBox()).toBeOnTheScreen();
    expect(queryMicrophone()).toBeNull();
  });

  it('links to the system settings', async () => {
    await renderComposer('denied');
    await pressControl('Open phone settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('is requested again where the system can still prompt', async () => {
    const { audioRecorder } = await renderComposer('undetermined');
    jest
      .spyOn(audioRecorder, 'getPermission')
      .mockResolvedValueOnce({ status: 'denied', canAskAgain: true });
    await returnToApp();
    await pressControl('Allow microphone');
    expect(queryMicrophone()).toBeOnTheScreen();
  });

  it('returns once it is allowed in the system settings', async () => {
    const { audioRecorder } = await renderComposer('denied');
    audioRecorder.permissionStatus = 'granted';
    await returnToApp();
    expect(queryMicrophone()).toBeOnTheScreen();
  });

  it('hides its explanation while the keyboard is open', async () => {
    await renderComposer('denied');
    await applyChange(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
    expect(screen.queryByText(/Microphone access is off/)).toBeNull();
    await applyChange(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
    expect(screen.getByText(/Microphone access is off/)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  beforeEach(async () => {
    await renderComposer();
    await applyChange(() => onlineManager.setOnline(false));
  });

  it('offers text input and says why', () => {
    expect(getTextBox()).toBeOnTheScreen();
    expect(screen.getByText(/Voice needs a connection/)).toBeOnTheScreen();
  });

  it('restores the microphone on reconnection', async () => {
    await applyChange(() => onlineManager.setOnline(true));
    expect(queryMicrophone()).toBeOnTheScreen();
  });

  it('keeps a half-typed answer on screen on reconnection', async () => {
    fireEvent.changeText(getTextBox(), 'It is iso');
    await applyChange(() => onlineManager.setOnline(true));
    expect(getTextBox()).toHaveDisplayValue('It is iso');
  });
});

it('offers the hint beside the microphone and beside the text box', async () => {
  const onHint = jest.fn();
  await renderVoiceScreen(<AnswerComposer onSubmit={jest.fn()} onHint={onHint} />);
  await pressControl('Hint');
  await pressControl('Type');
  await pressControl('Hint');
  expect(onHint).toHaveBeenCalledTimes(2);
});

it('invites another try on a retry', async () => {
  await renderVoiceScreen(<AnswerComposer isRetry onSubmit={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Hold to try again' })).toBeOnTheScreen();
});
