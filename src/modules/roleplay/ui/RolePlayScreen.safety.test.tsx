import { ISOLATION_ANSWER, RADIO_SCENARIO } from '@caplamp/domain/roleplay/testing';
import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { pressControl } from '@dev/testing/user-actions';
import { renderRolePlay, sendAnswers } from '@dev/testing/render-role-play';

const UNSAFE_ANSWER = 'It is not isolated yet';
const FOUR_UNSAFE_ANSWERS = Array(4).fill(UNSAFE_ANSWER);
const NEXT_PROMPT = 'What is next?';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

describe('safety banner', () => {
  it('acceptance check 5: blocks the next node until a compliant retry', async () => {
    await renderRolePlay();

    await sendAnswers(UNSAFE_ANSWER);
    expect(screen.getByRole('alert')).toHaveTextContent(/Isolation is not confirmed/);
    expect(screen.queryByText(NEXT_PROMPT)).toBeNull();

    await sendAnswers(ISOLATION_ANSWER);
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByText(NEXT_PROMPT)).toBeOnTheScreen();
  });

  it('highlights a guess and says why it matters', async () => {
    await renderRolePlay();
    await sendAnswers('I think it is isolated');

    expect(screen.getByText('I think')).toHaveStyle({ textDecorationLine: 'underline' });
    expect(
      screen.getByText(/“I think” leaves this in doubt.* Why isolation matters/),
    ).toBeOnTheScreen();
  });

  it('names the wrong value and the expected one', async () => {
    await renderRolePlay({ url: '/roleplay/radio' });
    await sendAnswers('Truck 14, holding at bench 15, over');

    expect(screen.getByText('You said “bench 15”, but it is “bench 50”.')).toBeOnTheScreen();
  });

  it('leads with the most severe violation and lists the others', async () => {
    await renderRolePlay({ url: '/roleplay/radio' });
    await sendAnswers('Holding at bench 15, over');

    expect(screen.getByRole('alert')).toHaveTextContent(/Wrong read-back/);
    expect(screen.getByText(/How to correct radio_call_sign/)).toBeOnTheScreen();
  });

  it('repeats a radio call in the task card', async () => {
    await renderRolePlay({ url: '/roleplay/radio' });
    await sendAnswers('Truck 14, holding at bench 15, over');

    expect(screen.getByText(`“${RADIO_SCENARIO.nodes[0].promptText}”`)).toBeOnTheScreen();
  });

  it('gives more help with each retry', async () => {
    await renderRolePlay();

    await sendAnswers(UNSAFE_ANSWER);
    expect(screen.getByText('How to correct isolation.')).toBeOnTheScreen();
    expect(screen.queryByText('Hint of lockout.state')).toBeNull();

    await sendAnswers(UNSAFE_ANSWER);
    expect(screen.getByText('Hint of lockout.state')).toBeOnTheScreen();

    await sendAnswers(UNSAFE_ANSWER);
    expect(screen.getByText(/2 is iso_____\./)).toBeOnTheScreen();
  });

  it.each([2, 3])("leads the help of retry %i with the rule's correction", async (retryNumber) => {
    await renderRolePlay();
    await sendAnswers(...Array(retryNumber).fill(UNSAFE_ANSWER));

    const [firstHelp] = screen.getAllByText(/How to correct|Hint of|iso_____/);
    expect(firstHelp).toHaveTextContent('How to correct isolation.');
  });

  it('replays the prompt on request', async () => {
    const app = await renderRolePlay();
    await sendAnswers(UNSAFE_ANSWER);
    await pressControl('Hear the message again');

    const [firstRequest, secondRequest] = app.services.audioPlayer.requests;
    expect(secondRequest).toEqual(firstRequest);
  });

  it('vibrates and is announced', async () => {
    await renderRolePlay();
    await sendAnswers(UNSAFE_ANSWER);

    expect(Haptics.notificationAsync).toHaveBeenLastCalledWith('error');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('Safety error. Isolation is not confirmed.'),
    );
  });

  it('is in the interface language', async () => {
    const app = await renderRolePlay();
    await sendAnswers(UNSAFE_ANSWER);
    app.server.records.profile.uiLanguage = 'es';
    await app.restart('/roleplay/lockout');

    expect(screen.getByRole('alert')).toHaveTextContent(/Error de seguridad.*es: Isolation/);
  });

  it('needs no request for a keyword verdict', async () => {
    const app = await renderRolePlay();
    await sendAnswers(UNSAFE_ANSWER);

    expect(app.server.requestLog.filter((route) => route.includes('/ai/'))).toEqual([]);
  });

  it('shows a violation that the model adds', async () => {
    const app = await renderRolePlay();
    app.server.setRoute('POST /ai/safety-check', () => ({ violatedRuleIds: ['shortcut'] }));
    await sendAnswers('It is isolated, so I will reach past the guard');

    expect(screen.getByRole('alert')).toHaveTextContent(/Unsafe shortcut/);
  });
});

describe('after a pass', () => {
  it('names the missing online check when the ai_check of a retry did not run', async () => {
    await renderRolePlay({ isOnline: false });
    await sendAnswers(UNSAFE_ANSWER, 'It is locked out');

    expect(screen.getByText('Accepted without the online check')).toBeOnTheScreen();
  });

  it('credits a corrected answer', async () => {
    const { server } = await renderRolePlay();
    server.setRoute('POST /ai/safety-check', () => ({ violatedRuleIds: [] }));
    await sendAnswers(UNSAFE_ANSWER, 'It is locked out');

    expect(screen.getByText('Corrected. Well done.')).toBeOnTheScreen();
  });

  it('shows the model phrase after one tap', async () => {
    await renderRolePlay();
    await sendAnswers('It is locked out');
    await pressControl('Model phrase');

    expect(screen.getByText(ISOLATION_ANSWER)).toBeOnTheScreen();
  });
});

describe('after the third retry', () => {
  it('shows and plays the model phrase', async () => {
    const app = await renderRolePlay();
    await sendAnswers(...FOUR_UNSAFE_ANSWERS);

    expect(screen.getByText(ISOLATION_ANSWER)).toBeOnTheScreen();
    expect(app.services.audioPlayer.requests.at(-1)).toMatchObject({ text: ISOLATION_ANSWER });
  });

  it('loads the next node on "Continue"', async () => {
    await renderRolePlay();
    await sendAnswers(...FOUR_UNSAFE_ANSWERS);
    await pressControl('Continue');

    expect(screen.getByText(NEXT_PROMPT)).toBeOnTheScreen();
  });

  it('loads the next node after "Say it correctly"', async () => {
    await renderRolePlay();
    await sendAnswers(...FOUR_UNSAFE_ANSWERS);
    await pressControl('Say it correctly');
    await sendAnswers(ISOLATION_ANSWER);

    expect(screen.getByText(NEXT_PROMPT)).toBeOnTheScreen();
  });
});

describe('a block and its count', () => {
  it('survive a restart in airplane mode', async () => {
    const app = await renderRolePlay();
    await sendAnswers(UNSAFE_ANSWER, UNSAFE_ANSWER);
    await app.setOnline(false);
    await app.restart('/roleplay/lockout');

    expect(screen.getByText('Retry 2 of 3')).toBeOnTheScreen();
  });

  it('survive "say again"', async () => {
    await renderRolePlay();
    await sendAnswers(UNSAFE_ANSWER, 'Say again');

    expect(screen.getByText('Retry 1 of 3')).toBeOnTheScreen();
  });

  it('survive the help after a second request for a repeat', async () => {
    await renderRolePlay();
    await sendAnswers(UNSAFE_ANSWER, 'Say again', 'No understand');

    expect(screen.getByText('Retry 1 of 3')).toBeOnTheScreen();
  });
});
